import {STORE_COLOR_PRESETS} from '../../src/theme/storeColors';
import {getButton, openWithWallet} from '../../test/e2e/support/preview';
import {buildReceipt, buildStore} from '../../test/support/builders';
import {test} from './support';

const CHAIN_NAMES =
  'REWE,REWE,EDEKA,Lidl,Aldi Süd,Netto,Penny,Kaufland,Norma,Globus,tegut,Billa,Spar,Hofer,Nah & Frisch'.split(
    ',',
  );

function getRadio(page, name) {
  return page.getByRole('radio', {name, exact: true});
}

function scrollToTopOf(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('empty history', async ({page, t, saveScreenshot}) => {
  await page.goto('/');
  await page.getByLabel(t('common.tabs.history')).click();
  await saveScreenshot('history-empty');
});

test('history', async ({page, t, saveScreenshot}) => {
  await page.goto('/?scenario=sample');
  await page.getByLabel(t('common.tabs.history')).click();
  await saveScreenshot('history-new-year');
  await getButton(page, t('history.previousYear')).click();
  await saveScreenshot('history');
  await getRadio(page, t('history.chart.store')).click();
  await saveScreenshot('history-stores');
  await getButton(page, /^Getränkemarkt West,/).click();
  await saveScreenshot('history-filtered');
  await getRadio(page, t('common.noStore')).click();
  await saveScreenshot('history-filtered-empty');
  await getButton(page, t('history.filter.clear')).click();
  await getRadio(page, t('history.chart.month')).click();
  await getRadio(page, /^September/).click();
  await saveScreenshot('history-month');
  await getButton(page, /(on|am) \d+\.09\.2026/)
    .first()
    .click();
  await saveScreenshot('history-detail');
  await getButton(page, t('receipt.changeRedemptionDate')).click();
  await saveScreenshot('history-change-date');
});

test('history of fifteen stores', async ({page, t, saveScreenshot}) => {
  const colorHexes = Object.values(STORE_COLOR_PRESETS);
  const stores = CHAIN_NAMES.map((name, index) =>
    buildStore({
      name,
      address: `Hauptstraße ${index + 1}, 99990 Pfandhausen`,
      colorHex: colorHexes[CHAIN_NAMES.indexOf(name) % colorHexes.length],
    }),
  );
  const receipts = stores.map((store, index) =>
    buildReceipt({
      storeId: store.id,
      amountCents: Math.round(4000 * 0.7 ** index),
      redeemedAt: '2027-01-04T10:00:00.000Z',
    }),
  );
  await openWithWallet(page, {stores, receipts});
  await page.getByLabel(t('common.tabs.history')).click();
  await getRadio(page, t('history.chart.store')).click();
  await scrollToTopOf(getRadio(page, t('history.chart.store')));
  await saveScreenshot('history-many-stores');
});

test('longest values in the history', async ({page, t, saveScreenshot}) => {
  const store = buildStore({name: 'Getränkefachmarkt Oberpfaffenhofen-Mitte'});
  const receipts = Array.from({length: 12}, (_, index) =>
    buildReceipt({
      storeId: index === 1 ? null : store.id,
      amountCents: 99999,
      itemCount: 9999,
      redeemedAt: '2027-01-04T10:00:00.000Z',
    }),
  );
  await openWithWallet(page, {stores: [store], receipts});
  await page.getByLabel(t('common.tabs.history')).click();
  await saveScreenshot('long-history');
  await getRadio(page, t('history.chart.store')).click();
  await scrollToTopOf(getRadio(page, t('history.chart.store')));
  await saveScreenshot('long-history-stores');
});
