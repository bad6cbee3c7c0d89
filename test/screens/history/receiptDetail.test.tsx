import {screen, userEvent} from '@testing-library/react-native';

import {buildReceipt} from '../../support/builders';
import {
  enterText,
  getBalance,
  pressButton,
  pressControl,
} from '../../support/interactions';
import {openReceiptDetail} from '../../support/receiptFlows';
import {advanceTime} from '../../support/renderApp';
import {getLabels, getListedAmounts, getTotals, renderHistory} from './support';

async function openDatePicker(receiptOverrides) {
  await renderHistory({receipts: [buildReceipt(receiptOverrides)]});
  await openReceiptDetail();
  await pressButton('Change date');
}

async function deleteReceipt(amount) {
  await openReceiptDetail(amount);
  await pressButton('Delete');
  // A dialog ignores a tap that follows at once, as the second half of a double tap.
  await advanceTime(1000);
  await userEvent.press(screen.getAllByRole('button', {name: 'Delete'}).at(-1));
  await advanceTime();
}

it('moves a reopened receipt from the totals to the balance', async () => {
  await renderHistory();
  await openReceiptDetail('€2.00');

  await pressButton('Reopen');
  await pressButton('Back');

  expect(getTotals()).toEqual(['€61.00', '€1.00', '444']);
  await pressButton('Wallet');
  expect(getBalance()).toHaveTextContent('€66.00');
});

it('removes a deleted receipt from the list and from every total', async () => {
  await renderHistory();

  await deleteReceipt('€2.00');

  expect(getListedAmounts()).toEqual(['€1.00']);
  expect(getTotals()).toEqual(['€61.00', '€1.00', '436']);
});

it('leaves a year whose last receipt was deleted', async () => {
  await renderHistory();
  await pressButton('Earlier year');
  await pressButton('Earlier year');

  await deleteReceipt('€32.00');

  expect(screen.getByText('2027')).toBeOnTheScreen();
});

it('moves a receipt to the month and year of its corrected date', async () => {
  await openDatePicker({
    issuedAt: '2026-12-01T10:00:00.000Z',
    redeemedAt: '2027-01-05T10:00:00.000Z',
  });

  await pressButton('Previous month');
  await pressControl('radio', /20.12.2026/);
  await pressButton('Done');
  await pressButton('Back');

  expect(getLabels('heading', /2026, /)).toEqual([
    'December 2026, 1 receipt, €3.25',
  ]);
  expect(getTotals()).toEqual(['€3.25', '€0.00', '0']);
});

it('refuses a redemption date before the issue date', async () => {
  await openDatePicker({redeemedAt: '2027-01-05T10:00:00.000Z'});

  await pressControl('radio', /04.01.2027/);

  expect(
    screen.getByText('The date can’t be before the receipt was issued'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
});

it('refuses a redemption date in the future', async () => {
  await openDatePicker({redeemedAt: '2027-01-08T10:00:00.000Z'});

  await enterText('Hour', '23');

  expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
});
