import {
  getButton,
  openWithWallet,
  swipeHorizontally,
} from '../../test/e2e/support/preview';
import {buildReceipt, buildStore} from '../../test/support/builders';
import {test} from './support';

test('empty wallet', async ({page, t, saveScreenshot}) => {
  await page.goto('/');
  await page.getByText(t('wallet.empty.title')).waitFor();
  await saveScreenshot('wallet-empty');
  await getButton(page, t('wallet.addReceipt')).click();
  await saveScreenshot('add-sheet');
});

test('wallet and detail', async ({page, t, saveScreenshot}) => {
  await page.goto('/?scenario=sample');
  const row = getButton(page, /^€?3.25/);
  await row.waitFor();
  await saveScreenshot('wallet');
  await swipeHorizontally(getButton(page, /^€?3.10/), -200);
  await saveScreenshot('wallet-swiped');
  await row.click({delay: 900});
  await saveScreenshot('wallet-menu');
  await getButton(page, t('receipt.markRedeemed')).click();
  await saveScreenshot('wallet-undo');
  await getButton(page, t('common.undo')).click();
  await getButton(page, /^€?6.75.*\d{4}/).click();
  await saveScreenshot('detail');
  await getButton(page, t('receipt.photo.show')).click();
  await saveScreenshot('photo-viewer');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.delete')).click();
  await saveScreenshot('detail-delete');
});

test('redeem view', async ({page, t, saveScreenshot}) => {
  await page.goto('/?scenario=sample');
  await getButton(page, /, REWE$/).click();
  await saveScreenshot('redeem');
  await getButton(page, t('redeem.markRedeemed')).click();
  await getButton(page, t('redeem.rotate')).click();
  await saveScreenshot('redeem-rotated');
  await getButton(page, t('common.close')).click();
  await getButton(page, /, EDEKA$/).click();
  await saveScreenshot('redeem-no-code');
  await getButton(page, t('common.close')).click();
  await getButton(page, /, Lidl$/).click();
  await saveScreenshot('redeem-qr');
  await getButton(page, t('redeem.showPhoto')).click();
  await saveScreenshot('redeem-photo');
});

test('longest values', async ({page, t, saveScreenshot}) => {
  const store = buildStore({
    name: 'Getränkefachmarkt Oberpfaffenhofen-Mitte',
    address: 'Bürgermeister-Smidt-Straße 128a, 28195 Bremen',
  });
  const receipt = buildReceipt({
    storeId: store.id,
    amountCents: 99999,
    itemCount: 9999,
    issuedAt: '2025-03-01T10:00:00.000Z',
    code: '1234567890123456'.repeat(3),
    note: 'Vom Sommerfest des Sportvereins. Der Papierbon liegt im Handschuhfach.',
  });
  await openWithWallet(page, {stores: [store], receipts: [receipt]});
  const row = getButton(page, /^€?999.99.*2025/);
  await row.waitFor();
  await saveScreenshot('long-wallet');
  await row.click();
  await saveScreenshot('long-detail');
  await getButton(page, t('receipt.redeem')).click();
  await saveScreenshot('long-redeem');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.edit')).click();
  await saveScreenshot('long-form');
});
