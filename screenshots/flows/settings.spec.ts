import {readFileSync} from 'node:fs';

import {createSampleRecords} from '../../dev/scenarios/sampleRecords';
import {PHOTO_DIRECTORY} from '../../dev/standIns/photoFiles';
import {SNAPSHOT_PATH} from '../../dev/standIns/storage';
import {buildBackupText} from '../../test/domain/backup/backupBuilders';
import {
  getButton,
  openWithWallet,
  WALLET_PATH,
  writeDisk,
} from '../../test/e2e/support/preview';
import {buildReceipt, NOW, serializeWallet} from '../../test/support/builders';
import {test} from './support';

const SAMPLE_RECORDS = createSampleRecords(84, 548, new Date(NOW));
const PHOTO_ENTRY = {
  [`${PHOTO_DIRECTORY}later.jpg`]: 'data:image/jpeg;base64,',
};

async function openSettings(page, t) {
  await page.getByLabel(t('common.tabs.settings'), {exact: true}).click();
}

async function chooseFile(page, t, text) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, t('backup.import.chooseFile')).click();
  await (
    await chooser
  ).setFiles({
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

test('settings, guide and about', async ({page, t, saveScreenshot}) => {
  await page.goto('/?scenario=sample');
  await openSettings(page, t);
  await saveScreenshot('settings');
  await getButton(page, t('depositGuide.title')).click();
  await saveScreenshot('guide-germany');
  await page
    .getByText(t('depositGuide.validity.message'))
    .scrollIntoViewIfNeeded();
  await saveScreenshot('guide-germany-end');
  await getButton(page, t('common.back')).click();
  await page.getByRole('radio', {name: t('settings.countries.AT')}).click();
  await getButton(page, t('depositGuide.title')).click();
  await saveScreenshot('guide-austria');
  await getButton(page, t('common.back')).click();
  await getButton(page, new RegExp(t('about.title'))).click();
  await saveScreenshot('about');
  await page.getByText(t('about.privacy.map.message')).scrollIntoViewIfNeeded();
  await saveScreenshot('about-privacy');
  await getButton(
    page,
    t('about.links.openStreetMap'),
  ).scrollIntoViewIfNeeded();
  await saveScreenshot('about-credits');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('settings.deleteAll.title')).click();
  await saveScreenshot('settings-delete');
  await getButton(page, t('settings.deleteAll.confirm')).click();
  await saveScreenshot('settings-deleted');
});

test('export', async ({page, t, saveScreenshot}) => {
  await openWithWallet(page, SAMPLE_RECORDS);
  await openSettings(page, t);
  await getButton(page, t('backup.exportTitle')).click();
  await saveScreenshot('export');
  await getButton(page, t('backup.export.save')).click();
  await saveScreenshot('export-saved');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('disk full');
    };
  });
  await getButton(page, t('backup.export.save')).click();
  await saveScreenshot('export-failed');
});

test('import', async ({page, t, saveScreenshot}) => {
  await page.goto('/?notifications=denied');
  await openSettings(page, t);
  await getButton(page, t('backup.importTitle')).click();
  await saveScreenshot('import');
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, t('backup.import.chooseFile')).click();
  await chooser;
  await saveScreenshot('import-reading');
  await getButton(page, t('common.cancel')).click();
  await chooseFile(page, t, buildBackupText({version: 2}));
  await saveScreenshot('import-refused');
  await chooseFile(
    page,
    t,
    readFileSync(require.resolve('../../test/fixtures/export.v1.json')),
  );
  await saveScreenshot('import-preview');
  await getButton(page, t('backup.import.confirm')).click();
  await saveScreenshot('import-done');
});

test('import with problems', async ({page, t, saveScreenshot}) => {
  await openWithWallet(page, SAMPLE_RECORDS);
  await openSettings(page, t);
  await getButton(page, t('backup.importTitle')).click();
  await chooseFile(page, t, buildBackupText(SAMPLE_RECORDS));
  await saveScreenshot('import-nothing-new');
  await getButton(page, t('common.cancel')).click();
  const receipts = [
    buildReceipt(),
    buildReceipt({amountCents: -5}),
    buildReceipt({issuedAt: '08.01.2027'}),
    buildReceipt({status: 'redeemed'}),
    null,
  ];
  await chooseFile(page, t, buildBackupText({receipts, exportedAt: NOW}));
  await saveScreenshot('import-skipped');
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('disk full'));
  });
  await getButton(page, t('backup.import.confirm')).click();
  await saveScreenshot('import-unsaved');
});

test('recovery', async ({page, t, saveScreenshot}) => {
  const storedState = serializeWallet(SAMPLE_RECORDS);
  await writeDisk(page, PHOTO_ENTRY);
  await page.goto('/');
  await page.getByText(t('recovery.title')).waitFor();
  await saveScreenshot('recovery-photos');
  await writeDisk(page, {
    [WALLET_PATH]: storedState.slice(0, 500),
    [SNAPSHOT_PATH]: JSON.stringify({...JSON.parse(storedState), savedAt: NOW}),
  });
  await page.goto('/');
  await page.getByText(t('recovery.title')).waitFor();
  await saveScreenshot('recovery');
  await getButton(page, t('recovery.restore.buttons.snapshot')).click();
  await saveScreenshot('recovery-restore');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('recovery.reset.title')).click();
  await saveScreenshot('recovery-reset');
  const newerState = JSON.stringify({_persist: {version: 2}});
  await writeDisk(page, {
    [WALLET_PATH]: newerState,
    [SNAPSHOT_PATH]: newerState,
  });
  await page.goto('/');
  await page.getByText(t('recovery.title')).waitFor();
  await saveScreenshot('recovery-newer');
});
