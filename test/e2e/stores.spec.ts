import {expect} from '@playwright/test';

import {SAMPLE_SHOPS} from '../../dev/town/landmarks';
import {buildStore} from '../support/builders';
import {getButton, openWithWallet, test} from './support/preview';

function openStoresTab(page) {
  return page.getByLabel('Stores', {exact: true}).click();
}

async function openMap(page, store, url = '/') {
  await openWithWallet(page, {stores: [buildStore(store)]}, url);
  await openStoresTab(page);
  await getButton(page, /^Navigate,/).click();
}

async function getRouteMinutes(page) {
  return parseInt(await page.getByText(/^\d+\smin$/).innerText(), 10);
}

test('goes from a place search to a route through the real server', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Add receipt').click();
  await getButton(page, 'Enter manually').click();
  await page.getByLabel('Amount').fill('3.25');
  await getButton(page, 'New store').click();

  await page
    .getByLabel('Search for a store or address')
    .fill('ldil bahnhofstr');
  await getButton(page, 'Lidl, Bahnhofstraße 31, 99990 Pfandhausen').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('radio', {name: 'Lidl'})).toBeChecked();
  await getButton(page, 'Save').click();
  await getButton(page, /^€3.25, Lidl/).click();
  await getButton(page, 'Navigate').click();

  const map = page.getByRole('img', {name: 'Map with the route to the store'});
  for (const testId of ['route-line', 'position-dot', 'store-pin']) {
    await expect(map.getByTestId(testId)).toBeInViewport({ratio: 0.99});
  }
  // The shop is 910 m away in a straight line.
  await expect(page.getByText(/^(9\d0\sm|1(\.[1-4])?\skm)$/)).toBeVisible();
  expect(await getRouteMinutes(page)).toBeGreaterThan(10);
});

test('takes less time by bike than on foot', async ({page}) => {
  await openMap(page, SAMPLE_SHOPS[0]);
  const walkingMinutes = await getRouteMinutes(page);

  await page.getByRole('radio', {name: 'Bike'}).click();

  await expect.poll(() => getRouteMinutes(page)).toBeLessThan(walkingMinutes);
});

test('shows that an unknown house number matched only its street', async ({
  page,
}) => {
  await openMap(page, {address: 'Musterstr. 999, Pfandhausen'});

  await expect(
    page.getByText(
      'Closest match for the address: Musterstraße, 99990 Pfandhausen',
    ),
  ).toBeVisible();
});

test('finds no route from outside the map data', async ({page}) => {
  await openMap(page, SAMPLE_SHOPS[0], '/?location=outside');

  await expect(page.getByText('No route found')).toBeVisible();
});

test('scrolls the first result into the space above a keyboard', async ({
  page,
}) => {
  await page.goto('/');
  await openStoresTab(page);
  await getButton(page, 'Add store').click();
  const searchInput = page.getByLabel('Search for a store or address');
  await searchInput.focus();

  await page.setViewportSize({width: 320, height: 340});
  await searchInput.fill('lidl');

  await expect(getButton(page, /^Lidl, /).first()).toBeInViewport({
    ratio: 0.99,
  });
  await expect(searchInput).toBeInViewport({ratio: 0.99});
});
