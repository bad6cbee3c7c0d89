import {fireEvent, screen} from '@testing-library/react-native';

import {buildReceipt, buildStore, NOW} from '../../support/builders';
import {
  getBalance,
  pressButton,
  pressImmediately,
  setAppActive,
} from '../../support/interactions';
import {
  chooseFromRowMenu,
  getReceiptRow,
  swipeRow,
} from '../../support/receiptFlows';
import {advanceTime, getStoredWallet, renderApp} from '../../support/renderApp';

it('counts only open receipts in the balance', async () => {
  await renderApp({
    receipts: [
      buildReceipt({amountCents: 10}),
      buildReceipt({amountCents: 20}),
      buildReceipt({redeemedAt: NOW}),
    ],
  });

  expect(getBalance()).toHaveTextContent('€0.30');
  expect(screen.getByText('2 open receipts')).toBeOnTheScreen();
});

it('groups receipts by store, with a group for those without one', async () => {
  const store = buildStore({name: 'Nah & Frisch'});
  await renderApp({
    stores: [store],
    receipts: [
      buildReceipt({storeId: store.id}),
      buildReceipt({storeId: store.id}),
      buildReceipt(),
    ],
  });

  expect(
    screen.getByRole('button', {name: 'Redeem €6.50, Nah & Frisch'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Redeem €3.25, No store'}),
  ).toBeOnTheScreen();
});

it('says that everything is redeemed when only redeemed receipts remain', async () => {
  await renderApp({receipts: [buildReceipt({redeemedAt: NOW})]});

  expect(screen.getByText('All redeemed')).toBeOnTheScreen();
});

it('names a row in one sentence', async () => {
  await renderApp({receipts: [buildReceipt({itemCount: 13})]});

  expect(getReceiptRow()).toHaveAccessibleName(
    '€3.25, No store, 08.01.2027, Today, 13 items',
  );
});

it('labels a receipt that is older than 12 months', async () => {
  await renderApp({
    receipts: [buildReceipt({issuedAt: '2025-11-14T10:00:00.000Z'})],
  });

  expect(screen.getByText('Old – check with store')).toBeOnTheScreen();
});

it('recomputes the age on return to the foreground', async () => {
  const services = await renderApp({receipts: [buildReceipt()]});
  await setAppActive(services, false);

  jest.setSystemTime(new Date('2027-01-09T08:00:00'));
  await setAppActive(services, true);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('changes nothing on a swipe to the left alone', async () => {
  const receipt = buildReceipt();
  await renderApp({receipts: [receipt]});

  await swipeRow(receipt, 'left');

  expect(getBalance()).toHaveTextContent('€3.25');
});

describe('marking a receipt as redeemed', () => {
  it('stores the status and the time', async () => {
    const services = await renderApp({receipts: [buildReceipt()]});

    await chooseFromRowMenu('Mark redeemed');

    expect(getStoredWallet(services).receipts).toMatchObject([
      {
        status: 'redeemed',
        redeemedAt: expect.stringContaining('2027-01-08T16:42'),
      },
    ]);
  });

  it('is available as an accessibility action', async () => {
    await renderApp({receipts: [buildReceipt()]});

    fireEvent(getReceiptRow(), 'accessibilityAction', {
      nativeEvent: {actionName: 'Mark redeemed'},
    });
    await advanceTime();

    expect(getBalance()).toHaveTextContent('€0.00');
  });

  it('can be undone within five seconds', async () => {
    const services = await renderApp({receipts: [buildReceipt()]});
    await chooseFromRowMenu('Mark redeemed');

    await advanceTime(4500);
    await pressButton('Undo');

    expect(getStoredWallet(services).receipts).toMatchObject([
      {status: 'open', redeemedAt: null},
    ]);
  });

  it('stops offering Undo after five seconds', async () => {
    await renderApp({receipts: [buildReceipt()]});
    await chooseFromRowMenu('Mark redeemed');

    await advanceTime(5000);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });
});

describe('deleting a receipt', () => {
  it('is not confirmed by a double tap', async () => {
    const services = await renderApp({receipts: [buildReceipt()]});
    await chooseFromRowMenu('Delete');

    await pressImmediately('Delete');

    expect(getStoredWallet(services).receipts).toHaveLength(1);
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])(
    'after "%s" in the confirmation leaves %i receipts',
    async (answer, expectedCount) => {
      const services = await renderApp({receipts: [buildReceipt()]});
      await chooseFromRowMenu('Delete');

      await pressButton(answer);

      expect(getStoredWallet(services).receipts).toHaveLength(expectedCount);
    },
  );
});
