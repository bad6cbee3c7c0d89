import {expect} from '@playwright/test';

import {NOW} from '../support/builders';
import {getButton, test} from './support/preview';

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime(NOW);
  await page.goto('/?scenario=large');
  await page.getByLabel('History').click();
  await getButton(page, 'Earlier year').click();
});

test('draws each of the twelve bars inside its touch target', async ({
  page,
}) => {
  const bars = page.getByTestId('chart').locator('path');
  await expect(bars).toHaveCount(12);

  for (const [index, bar] of (await bars.all()).entries()) {
    const barBox = await bar.boundingBox();
    const targetBox = await page
      .getByRole('radio', {name: '2026'})
      .nth(index)
      .boundingBox();
    expect(barBox.x).toBeGreaterThan(targetBox.x);
    expect(barBox.x + barBox.width).toBeLessThan(targetBox.x + targetBox.width);
  }
});

test('starts the list with the newest month', async ({page}) => {
  await expect(
    page.getByRole('heading', {name: 'December 2026'}),
  ).toBeInViewport();
});

test('brings the month of a selected bar into view', async ({page}) => {
  await page.getByRole('radio', {name: 'February 2026'}).tap();

  await expect(
    page.getByRole('heading', {name: 'February 2026'}),
  ).toBeInViewport();
});

test('returns to the chart when the tab is pressed again', async ({page}) => {
  await page.getByRole('radio', {name: 'February 2026'}).tap();
  await expect(
    page.getByRole('heading', {name: 'February 2026'}),
  ).toBeInViewport();

  await page.getByLabel('History').click();

  await expect(page.getByTestId('chart')).toBeInViewport();
});

test('brings the chip of a store into view when the legend selects it', async ({
  page,
}) => {
  const chip = page.getByRole('radio', {name: 'Getränkemarkt West'});
  await page.getByRole('radio', {name: 'By store'}).click();
  await expect(chip).not.toBeInViewport({ratio: 0.99});

  await getButton(page, /^Getränkemarkt West,/).click();

  await expect(chip).toBeInViewport({ratio: 0.99});
});
