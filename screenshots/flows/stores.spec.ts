import {SAMPLE_SHOPS} from '../../dev/town/landmarks';
import {getButton, openWithWallet} from '../../test/e2e/support/preview';
import {buildReceipt, buildStore, NOW} from '../../test/support/builders';
import {test} from './support';

const KEYBOARD_HEIGHT = 260;

function openStoresTab(page, t) {
  return page.getByLabel(t('common.tabs.stores'), {exact: true}).click();
}

async function openMap(page, t, store, url = '/') {
  await openWithWallet(page, {stores: [buildStore(store)]}, url);
  await openStoresTab(page, t);
  await getButton(page, new RegExp(`^${t('map.navigate')},`)).click();
}

function waitForRoute(page, t) {
  return page.getByRole('img', {name: t('map.routeLabel')}).waitFor();
}

/** Leaves every request to `path` of the backend unanswered. */
function stallRequests(page, path) {
  return page.route(`**${path}?*`, () => {});
}

test('new store', async ({page, t, saveScreenshot}) => {
  await page.goto('/');
  await openStoresTab(page, t);
  await saveScreenshot('stores-empty');
  await getButton(page, t('stores.add')).click();
  await saveScreenshot('store-form-new');
  await page.getByLabel(t('stores.name'), {exact: true}).fill('Corner Market');
  await getButton(page, t('stores.location.useCurrent')).click();
  await page.getByText(t('stores.location.addressHint')).hover();
  await saveScreenshot('store-form-current');
  await getButton(page, t('stores.location.remove')).click();
  await page.getByLabel(t('stores.search.label')).fill('rewe');
  await page.getByText(t('map.credit')).waitFor();
  await saveScreenshot('store-form-search');
  const viewport = page.viewportSize();
  await page.setViewportSize({
    ...viewport,
    height: viewport.height - KEYBOARD_HEIGHT,
  });
  await saveScreenshot('store-form-keyboard');
  await page.setViewportSize(viewport);
  await getButton(page, /^REWE, Musterstraße/).click();
  await saveScreenshot('store-form-place');
  await page.getByLabel(t('stores.colorCode')).fill('red');
  await page.getByLabel(t('stores.name'), {exact: true}).fill('x'.repeat(41));
  await saveScreenshot('store-form-errors');
});

test('search failures', async ({page, context, t, saveScreenshot}) => {
  await page.goto('/?location=denied');
  await openStoresTab(page, t);
  await getButton(page, t('stores.add')).click();
  const searchInput = page.getByLabel(t('stores.search.label'));
  await searchInput.fill('Qxzy 7');
  await page.getByText(t('stores.search.failures.notFound')).waitFor();
  await saveScreenshot('store-search-empty');
  await stallRequests(page, '/places');
  await searchInput.fill('Lindenweg 7');
  await saveScreenshot('store-search-loading');
  await context.setOffline(true);
  await searchInput.fill('Lindenweg 7, Köln');
  await page.getByText(t('stores.search.failures.offline')).waitFor();
  await saveScreenshot('store-search-offline');
  await getButton(page, t('stores.search.clear')).click();
  await getButton(page, t('stores.location.useCurrent')).click();
  await saveScreenshot('store-form-denied');
});

test('stores and route', async ({page, t, saveScreenshot}) => {
  await page.goto('/?scenario=sample');
  await getButton(page, /^€?3.25/).click();
  await getButton(page, t('map.navigate')).scrollIntoViewIfNeeded();
  await saveScreenshot('detail-map');
  await getButton(page, t('map.navigate')).click();
  await waitForRoute(page, t);
  await saveScreenshot('map');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await openStoresTab(page, t);
  await saveScreenshot('stores');
  await getButton(page, /^REWE,/).click();
  await saveScreenshot('store-form-edit');
  await getButton(page, t('stores.deletion.action')).click();
  await saveScreenshot('store-delete-blocked');
});

test('map without a route', async ({page, context, t, saveScreenshot}) => {
  const [shop] = SAMPLE_SHOPS;
  await openMap(page, t, shop, '/?location=denied');
  await saveScreenshot('map-denied');
  await openMap(page, t, shop, '/?location=unavailable');
  await saveScreenshot('map-no-position');
  await openMap(page, t, shop, '/?location=outside');
  await page.getByText(t('map.routeFailures.notFound.title')).waitFor();
  await saveScreenshot('map-no-route');
  await stallRequests(page, '/route');
  await page.getByRole('radio', {name: t('map.modes.cycling')}).click();
  await saveScreenshot('map-loading');
  await context.setOffline(true);
  await page.getByRole('radio', {name: t('map.modes.driving')}).click();
  await saveScreenshot('map-offline');
});

test('map from an address', async ({page, t, saveScreenshot}) => {
  await openMap(page, t, {name: 'Lidl', address: 'bahnhofstr 31'});
  await waitForRoute(page, t);
  await saveScreenshot('map-match');
  await openMap(page, t, {address: 'Qxzy 7'});
  await page.getByText(t('map.addressFailures.notFound.title')).waitFor();
  await saveScreenshot('map-no-match');
  await getButton(page, t('map.changeLocation')).click();
  await getButton(page, t('stores.search.clear')).click();
  await getButton(page, t('common.save')).click();
  await saveScreenshot('map-no-location');
  await stallRequests(page, '/places');
  await openMap(page, t, {address: 'Musterstraße 12'});
  await saveScreenshot('map-resolving');
});

test('longest store values', async ({page, t, saveScreenshot}) => {
  const store = buildStore({
    ...SAMPLE_SHOPS[1],
    name: 'Getränkefachmarkt Oberpfaffenhofen-Mitte',
    address: 'Bürgermeister-Smidt-Straße 128a, 28195 Bremen',
    colorHex: '#FBC02D',
  });
  const kiosk = buildStore({name: 'Kiosk', colorHex: '#546E7A'});
  await openWithWallet(page, {
    stores: [store, kiosk],
    receipts: [
      buildReceipt({storeId: store.id, amountCents: 99999}),
      buildReceipt({storeId: kiosk.id, redeemedAt: NOW}),
      buildReceipt({storeId: kiosk.id, redeemedAt: NOW}),
    ],
  });
  await getButton(page, /^€?999.99.*2027/).click();
  await getButton(page, t('map.navigate')).scrollIntoViewIfNeeded();
  await saveScreenshot('long-detail-map');
  await getButton(page, t('map.navigate')).click();
  await waitForRoute(page, t);
  await saveScreenshot('long-map');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await openStoresTab(page, t);
  await saveScreenshot('long-stores');
  await getButton(page, /^Getränkefachmarkt/).click();
  await saveScreenshot('long-store-form');
  await getButton(page, t('common.back')).click();
  await getButton(page, /^Kiosk,/).click();
  await getButton(page, t('stores.deletion.action')).click();
  await saveScreenshot('store-delete');
});
