import {screen} from '@testing-library/react-native';

import {buildReceipt, buildStore} from '../../support/builders';
import {
  getBalance,
  pressButton,
  setAppActive,
} from '../../support/interactions';
import {
  buildRedeemedReceipt,
  getLabels,
  getListedAmounts,
  getTotal,
  getTotals,
  renderHistory,
} from './support';

describe('without redeemed receipts', () => {
  it('shows the totals above the empty state', async () => {
    await renderHistory({receipts: [buildReceipt({itemCount: 13})]});

    expect(screen.getByText('Nothing redeemed yet')).toBeOnTheScreen();
    expect(getTotals()).toEqual(['€0.00', '€0.00', '13']);
  });

  it('leads to the Wallet', async () => {
    await renderHistory({});

    await pressButton('Go to Wallet');

    expect(getBalance()).toBeOnTheScreen();
  });
});

describe('year selector', () => {
  it('starts at the newest year with data', async () => {
    await renderHistory({
      receipts: [
        buildRedeemedReceipt(null, 100, '2024-05-01'),
        buildRedeemedReceipt(null, 250, '2025-05-01'),
      ],
    });

    expect(screen.getByText('2025')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Later year'})).toBeDisabled();
  });

  it('shows the sum, the count and the receipts of the selected year', async () => {
    await renderHistory();

    await pressButton('Earlier year');

    expect(screen.getByText('€28.00 · 3 receipts')).toBeOnTheScreen();
    expect(getListedAmounts()).toEqual(['€16.00', '€4.00', '€8.00']);
  });

  it('skips a year without data and stops at the oldest', async () => {
    await renderHistory();

    await pressButton('Earlier year');
    await pressButton('Earlier year');

    expect(screen.getByText('2024')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Earlier year'})).toBeDisabled();
  });

  it('returns to a later year', async () => {
    await renderHistory();
    await pressButton('Earlier year');

    await pressButton('Later year');

    expect(screen.getByText('2027')).toBeOnTheScreen();
  });

  it('leaves the three totals unchanged', async () => {
    await renderHistory();

    await pressButton('Earlier year');

    expect(getTotals()).toEqual(['€63.00', '€3.00', '444']);
  });
});

it('gives each month with receipts a heading with its count and sum', async () => {
  await renderHistory();

  await pressButton('Earlier year');

  expect(getLabels('heading', /2026, /).sort()).toEqual([
    'December 2026, 2 receipts, €24.00',
    'March 2026, 1 receipt, €4.00',
  ]);
});

it('reads a row as one sentence', async () => {
  await renderHistory();

  expect(getLabels('button', /^€1.00/)).toEqual([
    '€1.00, REWE, redeemed on 02.01.2027, 4 items',
  ]);
});

it('names the street of a store that shares its name', async () => {
  const stores = [
    buildStore({address: 'Musterstraße 12, Köln'}),
    buildStore({address: 'Beispielweg 4, Köln'}),
  ];

  await renderHistory({
    stores,
    receipts: [buildRedeemedReceipt(stores[1], 100, '2027-01-02')],
  });

  expect(getLabels('button', /^€1.00/)).toEqual([
    '€1.00, REWE · Beispielweg 4, redeemed on 02.01.2027',
  ]);
});

it('renders only the rows near the viewport', async () => {
  await renderHistory({
    receipts: Array.from({length: 500}, () =>
      buildRedeemedReceipt(null, 100, '2027-01-02'),
    ),
  });

  const rowCount = getListedAmounts().length;
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(30);
});

it('resets "This year" when the app returns to the foreground in a new year', async () => {
  const services = await renderHistory();
  await setAppActive(services, false);

  jest.setSystemTime(new Date('2028-01-01T08:00:00Z'));
  await setAppActive(services, true);

  expect(getTotal('This year')).toBe('€0.00');
});

it('uses German month names and number formats', async () => {
  await renderHistory({
    appSettings: {language: 'de'},
    receipts: [buildRedeemedReceipt(null, 325, '2026-03-10', 1200)],
  });

  expect(
    screen.getByRole('heading', {name: 'März 2026, 1 Bon, 3,25 €'}),
  ).toBeOnTheScreen();
  expect(getTotal('Flaschen & Dosen')).toBe('1.200');
});
