import {expect} from '@playwright/test';
import sharp from 'sharp';

import {buildStore} from '../support/builders';
import {decodeScreen} from './support/decodeScreen';
import {getButton, openWithWallet, test} from './support/preview';

async function pickPhoto(page, file) {
  await getButton(page, 'Photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(file);
}

async function confirmAndGetAspectRatio(page) {
  // The image animates to its new size, and this call waits until it is stable.
  await page.getByLabel('Photo of the receipt').scrollIntoViewIfNeeded();
  await getButton(page, 'Use photo').click();
  const dataUri = await getButton(page, 'Photo options')
    .locator('img')
    .getAttribute('src');
  const {width, height} = await sharp(
    Buffer.from(dataUri.split(',')[1], 'base64'),
  ).metadata();
  return width / height;
}

test('a photo becomes a saved receipt through the real server', async ({
  page,
}) => {
  await openWithWallet(page, {stores: [buildStore({name: 'Penny'})]});

  await pickPhoto(page, 'dev/samples/penny-code128.jpg');
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Save').click();

  await expect(
    getButton(page, /^€11.95, Penny, 14.06.2025, .*41 items$/),
  ).toBeVisible();
  await getButton(page, /^Redeem €/).click();
  await expect
    .poll(() => decodeScreen(page))
    .toMatchObject([{text: '705548873620792173558188'}]);
});

test('the saved photo has the shape of the chosen frame', async ({page}) => {
  await page.goto('/');
  await pickPhoto(page, 'dev/samples/lidl-qr.jpg');

  await page.getByRole('radio', {name: 'Long'}).click();

  expect(await confirmAndGetAspectRatio(page)).toBeCloseTo(2 / 5);
});

test('Rotate swaps the sides of the saved photo', async ({page}) => {
  const {width, height} = await sharp('dev/samples/lidl-qr.jpg').metadata();
  await page.goto('/');
  await pickPhoto(page, 'dev/samples/lidl-qr.jpg');

  await getButton(page, 'Rotate').click();

  expect(await confirmAndGetAspectRatio(page)).toBeCloseTo(height / width);
});
