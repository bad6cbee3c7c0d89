import {expect} from '@playwright/test';

import {buildReceipt, buildStore} from '../support/builders';
import {decodeScreen} from './support/decodeScreen';
import {
  getButton,
  openWithWallet,
  swipeHorizontally,
  test,
  waitUntilStored,
} from './support/preview';

function showToCamera(page, sampleName) {
  return page
    .locator('input[type=file]')
    .setInputFiles(`dev/samples/${sampleName}.jpg`);
}

/** Returns a function that reads how many taps and keys the page has received. */
async function startCountingInputs(page) {
  await page.evaluate(() => {
    window.inputCount = 0;
    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, () => window.inputCount++, true);
    }
  });
  return () => page.evaluate(() => window.inputCount);
}

test('a scanned receipt survives a reload and shows the printed code at the till', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Scan').click();
  await showToCamera(page, 'spar-gs1');
  await page.getByLabel('Amount').fill('12,35');
  await getButton(page, 'Save').click();
  await waitUntilStored(page, '703791969921663874771983');

  await page.reload();
  await getButton(page, /^Redeem €12.35/).click();

  await expect
    .poll(() => decodeScreen(page))
    .toMatchObject([
      {text: '703791969921663874771983', symbologyIdentifier: ']C1'},
    ]);
});

test('three receipts take 17 taps and keys at the machine', async ({page}) => {
  async function scanAndType(sampleName, amount) {
    await showToCamera(page, sampleName);
    await expect(page.getByLabel('Amount')).toBeFocused();
    await page.keyboard.type(amount);
  }
  await openWithWallet(page, {stores: [buildStore({name: 'REWE'})]});
  const getInputCount = await startCountingInputs(page);

  await getButton(page, 'Scan').click();
  await scanAndType('penny-code128', '3.25');
  await page.getByRole('radio', {name: 'REWE'}).click();
  await getButton(page, 'Save and scan next').click();
  await scanAndType('spar-gs1', '3.10');
  await getButton(page, 'Save and scan next').click();
  await scanAndType('lidl-qr', '2.48');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Redeem €8.83, REWE')).toBeVisible();
  expect(await getInputCount()).toBe(17);
});

test('three receipts take 4 taps at the till', async ({page}) => {
  await page.clock.install();
  await openWithWallet(page, {
    receipts: ['01', '02', '03'].map(code => buildReceipt({code})),
  });
  const getInputCount = await startCountingInputs(page);

  await getButton(page, /^Redeem €/).click();
  for (let index = 0; index < 3; index++) {
    await page.clock.fastForward(2000);
    await getButton(page, 'Mark as redeemed').click();
  }

  await expect(page.getByText('All redeemed')).toBeVisible();
  expect(await getInputCount()).toBe(4);
});

test('a swipe to the right opens the Redeem view', async ({page}) => {
  await openWithWallet(page, {receipts: [buildReceipt()]});

  await swipeHorizontally(getButton(page, /^€3.25/), 200);

  await expect(getButton(page, 'Mark as redeemed')).toBeVisible();
});

test('a swipe to the left reveals "Mark redeemed"', async ({page}) => {
  await openWithWallet(page, {receipts: [buildReceipt()]});

  await swipeHorizontally(getButton(page, /^€3.25/), -200);
  await page.getByText('Mark redeemed').click();

  await expect(page.getByTestId('open-balance')).toHaveText('€0.00');
});
