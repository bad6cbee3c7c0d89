import {act, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {storeDeleted} from '../../../src/state/storesSlice';
import {pressButton, pressControl} from '../../support/interactions';
import {
  getChartData,
  getListedAmounts,
  getTotal,
  getTotals,
  renderHistory,
  REWE,
} from './support';

it('applies a store to the totals, the chart and the list', async () => {
  await renderHistory();

  await pressControl('radio', 'REWE');

  expect(getTotals()).toEqual(['€13.00', '€1.00', '52']);
  expect(getChartData()[0].value).toBe(100);
  expect(getListedAmounts()).toEqual(['€1.00']);
});

it('shows the receipts without a store under "No store"', async () => {
  await renderHistory();

  await pressControl('radio', 'No store');

  expect(getTotal('Total saved')).toBe('€16.00');
  expect(getListedAmounts()).toEqual(['€16.00']);
});

it('keeps the selected year if the store has receipts in it', async () => {
  await renderHistory();
  await pressButton('Earlier year');

  await pressControl('radio', 'REWE');

  expect(screen.getByText('2026')).toBeOnTheScreen();
});

it('moves to the newest year of a store without receipts in the selected year', async () => {
  await renderHistory();
  await pressButton('Earlier year');

  await pressControl('radio', 'Lidl');

  expect(screen.getByText('2027')).toBeOnTheScreen();
});

it('has its own empty state for a store without redeemed receipts', async () => {
  await renderHistory();

  await pressControl('radio', 'Penny');

  expect(
    screen.getByText('You haven’t redeemed a receipt from Penny yet.'),
  ).toBeOnTheScreen();
  expect(getTotals()).toEqual(['€0.00', '€0.00', '256']);
});

it('is cleared from its empty state', async () => {
  await renderHistory();
  await pressControl('radio', 'Penny');

  await pressButton('Show all stores');

  expect(screen.getByRole('radio', {name: 'All stores'})).toBeChecked();
});

it('falls back to all stores when its store is deleted', async () => {
  await renderHistory();
  await pressControl('radio', 'REWE');
  const reduxStore = screen.UNSAFE_getByType(Provider).props.store;

  await act(async () => reduxStore.dispatch(storeDeleted(REWE.id)));

  expect(screen.getByRole('radio', {name: 'All stores'})).toBeChecked();
  expect(getTotal('Total saved')).toBe('€63.00');
});

it('is hidden while there are no stores', async () => {
  await renderHistory({});

  expect(screen.queryByRole('radio', {name: 'All stores'})).toBeNull();
});
