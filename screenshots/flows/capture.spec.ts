import sharp from 'sharp';

import {getButton} from '../../test/e2e/support/preview';
import {test} from './support';

function hideCameraControls(page) {
  return page.addStyleTag({content: '#camera-controls {opacity: 0}'});
}

async function openAddSheetItem(page, t, titleKey) {
  await page.goto('/?scenario=sample');
  await hideCameraControls(page);
  await getButton(page, t('wallet.addReceipt')).click();
  await getButton(page, t(titleKey)).click();
}

/** Returns the sample photo with its barcode in the middle, as a shopper would hold it. */
async function createCenteredSample() {
  const sample = sharp('dev/samples/penny-code128.jpg');
  const {width, height} = await sample.metadata();
  const offset = Math.round(height * 0.32);
  const buffer = await sample
    .extract({left: 0, top: offset, width, height: height - offset})
    .extend({bottom: offset, extendWith: 'copy'})
    .toBuffer();
  return {name: 'receipt.jpg', mimeType: 'image/jpeg', buffer};
}

test('scanning', async ({page, locale, t, saveScreenshot}) => {
  await openAddSheetItem(page, t, 'wallet.scanCode');
  await page
    .locator('input[type=file]')
    .setInputFiles(await createCenteredSample());
  await page
    .getByLabel(t('receiptForm.amount'))
    .fill((11.95).toLocaleString(locale));
  await page.getByRole('radio', {name: 'REWE'}).click();
  await saveScreenshot('form-scanned');
  await getButton(page, t('receiptForm.saveAndScanNext')).click();
  await saveScreenshot('scanner');
  await getButton(page, 'QR').click();
  await page.getByText(t('receipt.duplicate.title')).waitFor();
  await saveScreenshot('scanner-duplicate');
});

for (const problem of ['denied', 'noCamera', 'cameraError']) {
  test(`camera problem ${problem}`, async ({page, t, saveScreenshot}) => {
    await page.goto(`/?camera=${problem}`);
    await getButton(page, t('wallet.scan')).click();
    await saveScreenshot(`scanner-${problem}`);
  });
}

test('manual entry', async ({page, t, saveScreenshot}) => {
  await openAddSheetItem(page, t, 'wallet.enterManually');
  await page.getByLabel(t('receiptForm.amount')).fill('0');
  await saveScreenshot('form-error');
  await page
    .getByLabel(t('receiptForm.code'), {exact: true})
    .fill('7044 1829 0517');
  await page.getByLabel(t('receipt.note')).focus();
  await saveScreenshot('form-code');
  await getButton(page, new RegExp(t('receiptForm.issuedAt'))).click();
  await saveScreenshot('form-date');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.back')).click();
  await saveScreenshot('form-discard');
});

test('photo', async ({page, context, t, saveScreenshot}) => {
  await openAddSheetItem(page, t, 'wallet.photographReceipt');
  await saveScreenshot('photo-camera');
  await getButton(page, t('capture.photo.take')).click();
  await page.getByRole('radio', {name: t('capture.crop.shapes.long')}).click();
  await saveScreenshot('photo-crop');
  await page.getByRole('radio', {name: t('capture.crop.shapes.whole')}).click();
  await saveScreenshot('photo-crop-whole');
  await context.setOffline(true);
  await getButton(page, t('capture.crop.confirm')).click();
  await getButton(page, t('receiptForm.recognition.later')).waitFor();
  await saveScreenshot('form-offline');
  await getButton(page, t('receiptForm.recognition.later')).click();
  await context.setOffline(false);
  await saveScreenshot('wallet-pending');
  await page
    .getByText(t('receiptForm.recognition.savedForLater'))
    .waitFor({state: 'hidden'});
  await page.route('**/recognize', async route => {
    await saveScreenshot('form-recognizing');
    await route.continue();
  });
  await getButton(
    page,
    new RegExp(t('wallet.pendingPhotos.recognize', {date: '.*'})),
  ).click();
  await page.getByText(t('receiptForm.recognition.recognized.title')).waitFor();
  await saveScreenshot('form-recognized');
});
