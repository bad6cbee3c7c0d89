import {screen, within} from '@testing-library/react-native';

import {buildReceipt, buildStore} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

export const REWE = buildStore({name: 'REWE', colorHex: '#D32F2F'});
const LIDL = buildStore({name: 'Lidl', colorHex: '#5C6BC0'});
const PENNY = buildStore({name: 'Penny'});

/** `day` is `YYYY-MM-DD`. */
export function buildRedeemedReceipt(
  store,
  amountCents,
  day,
  itemCount = null,
) {
  return buildReceipt({
    storeId: store?.id ?? null,
    amountCents,
    itemCount,
    redeemedAt: `${day}T10:00:00.000Z`,
  });
}

/** Has redeemed receipts in 2027, 2026 and 2024. Penny has only an open one. */
const WALLET = {
  stores: [REWE, LIDL, PENNY],
  receipts: [
    buildRedeemedReceipt(REWE, 100, '2027-01-02', 4),
    buildRedeemedReceipt(LIDL, 200, '2027-01-05', 8),
    buildRedeemedReceipt(REWE, 400, '2026-03-10', 16),
    buildRedeemedReceipt(REWE, 800, '2026-12-01', 32),
    buildRedeemedReceipt(null, 1600, '2026-12-24'),
    buildRedeemedReceipt(LIDL, 3200, '2024-07-15', 128),
    buildReceipt({storeId: PENNY.id, amountCents: 6400, itemCount: 256}),
  ],
};

export async function renderHistory(wallet = WALLET, services = undefined) {
  const usedServices = await renderApp(wallet, services);
  await pressButton(/^(History|Verlauf)$/);
  return usedServices;
}

/** Returns the value that is shown above `label`. */
export function getTotal(label) {
  const cell = screen.getByLabelText(new RegExp(`^${label}, `));
  return within(cell).getByText(/\d/).props.children;
}

/** Returns total saved, this year, and bottles and cans. */
export function getTotals() {
  return ['Total saved', 'This year', 'Bottles & cans'].map(getTotal);
}

/** Returns the accessible names of the elements that match. */
export function getLabels(role, name) {
  return screen
    .queryAllByRole(role, {name})
    .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Sorted as text, because a recycling list does not keep its rows in tree order. */
export function getListedAmounts() {
  return getLabels('button', /redeemed on/)
    .map(label => label.split(', ')[0])
    .sort();
}

export function getChartData() {
  return screen.getByTestId('chart', {includeHiddenElements: true}).props.option
    .series.data;
}
