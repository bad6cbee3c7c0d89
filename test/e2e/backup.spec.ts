import {expect} from '@playwright/test';

import {SNAPSHOT_PATH} from '../../dev/standIns/storage';
import {buildReceipt} from '../support/builders';
import {
  getButton,
  openWithWallet,
  test,
  WALLET_PATH,
  writeDisk,
} from './support/preview';

function openSettings(page) {
  return page.getByLabel('Settings', {exact: true}).click();
}

test('moves a wallet to another phone through an exported file', async ({
  page,
}) => {
  await page.goto('/?scenario=sample');
  const balance = await page.getByTestId('open-balance').textContent();
  await openSettings(page);
  await getButton(page, 'Export data').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save file').click();
  const filePath = await (await download).path();

  await page.goto('/');
  await openSettings(page);
  await getButton(page, 'Import data').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await chooser).setFiles(filePath);
  await getButton(page, 'Import').click();
  await page.getByText('Import complete').waitFor();
  await page.reload();

  await expect(page.getByTestId('open-balance')).toHaveText(balance);
});

test('restores the snapshot after storage was damaged', async ({page}) => {
  await openWithWallet(page, {receipts: [buildReceipt({amountCents: 425})]});
  await expect
    .poll(() =>
      page.evaluate(
        async path => Boolean(await caches.match(path)),
        SNAPSHOT_PATH,
      ),
    )
    .toBe(true);
  await writeDisk(page, {[WALLET_PATH]: '{"receipts":['});
  await page.goto('/');

  await getButton(page, 'Restore safety copy').click();
  await getButton(page, 'Replace and restore').click();

  await expect(page.getByTestId('open-balance')).toHaveText('€4.25');
});

test("follows the device's theme while the app runs", async ({page}) => {
  await page.goto('/');
  await openSettings(page);
  const rowTitle = page.getByText('Export data');
  await expect(rowTitle).toHaveCSS('color', 'rgb(34, 34, 34)');

  await page.emulateMedia({colorScheme: 'dark'});

  await expect(rowTitle).toHaveCSS('color', 'rgb(232, 232, 232)');
});
