import {screen} from '@testing-library/react-native';

import {
  buildRedeemedReceipt,
  getTotal,
  getTotals,
  renderHistory,
  REWE,
} from '../screens/history/support';
import {buildReceipt} from '../support/builders';
import {getBalance, pressButton} from '../support/interactions';
import {chooseFromRowMenu} from '../support/receiptFlows';
import {renderApp} from '../support/renderApp';

it('moves a redeemed amount from the balance to the History, and counts all bottles', async () => {
  await renderApp({
    receipts: [
      buildReceipt({amountCents: 100, itemCount: 4}),
      buildReceipt({amountCents: 250, itemCount: 10}),
    ],
  });

  await chooseFromRowMenu('Mark redeemed', '€1.00');
  expect(getBalance()).toHaveTextContent('€2.50');

  await pressButton('History');
  expect(getTotal('Total saved')).toBe('€1.00');
  expect(getTotal('Bottles & cans')).toBe('14');
});

it.each([
  [0, ['€0.00', '€0.00', '0']],
  [1, ['€0.10', '€0.10', '0']],
  [500, ['€837.50', '€25.00', '3,250']],
])(
  'totals %i receipts with null stores and counts',
  async (receiptCount, expectedTotals) => {
    const receipts = Array.from({length: receiptCount}, (_, index) =>
      index % 2 === 0
        ? buildRedeemedReceipt(null, 10, '2027-01-04', null)
        : buildRedeemedReceipt(REWE, 325, '2026-06-01', 13),
    );

    await renderHistory({stores: [REWE], receipts});

    expect(getTotals()).toEqual(expectedTotals);
  },
);

it('lists a receipt redeemed at 2026-12-31T23:30Z under January 2027 in Berlin', async () => {
  await renderHistory({
    receipts: [buildReceipt({redeemedAt: '2026-12-31T23:30:00.000Z'})],
  });

  expect(
    screen.getByRole('heading', {name: 'January 2027, 1 receipt, €3.25'}),
  ).toBeOnTheScreen();
});
