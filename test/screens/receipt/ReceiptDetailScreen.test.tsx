import {fireEvent, screen} from '@testing-library/react-native';

import {buildReceipt} from '../../support/builders';
import {pressButton, pressImmediately} from '../../support/interactions';
import {openReceiptDetail} from '../../support/receiptFlows';
import {advanceTime, renderApp} from '../../support/renderApp';

async function renderDetail(receiptOverrides, appSettings) {
  await renderApp({receipts: [buildReceipt(receiptOverrides)], appSettings});
  await openReceiptDetail();
}

it.each([
  [{}, '08.01.2027, 17:42'],
  [{itemCount: 13}, 'Today · 13 bottles and cans'],
  [{code: '70441829'}, '7044 1829'],
  [{code: '70441829', hasLeadingFnc1: true}, 'GS1-128'],
  [{source: 'manual'}, 'Manual entry'],
  [{note: '{{amount}} $t(x)'}, '{{amount}} $t(x)'],
])('shows %j as %j', async (receiptOverrides, expectedText) => {
  await renderDetail(receiptOverrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('mentions manual entry for a receipt that is 30 days old', async () => {
  await renderDetail({issuedAt: '2026-12-09T10:00:00.000Z'});

  expect(screen.getByText(/Staff can enter it/)).toBeOnTheScreen();
});

it('states the end of validity in Germany', async () => {
  await renderDetail({}, {country: 'DE'});

  expect(screen.getByText(/valid until 31\.12\.2030/)).toBeOnTheScreen();
});

it('states no validity in Austria', async () => {
  await renderDetail({}, {country: 'AT'});

  expect(screen.queryByText(/valid until/)).toBeNull();
});

it('returns to the Wallet after deleting', async () => {
  await renderDetail();

  await pressButton('Delete');
  await advanceTime(1000);
  fireEvent.press(screen.getAllByRole('button', {name: 'Delete'}).at(-1));

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
});

it('opens the photo with zoom controls', async () => {
  await renderDetail({photoRef: 'a.jpg'});

  await pressButton('Show photo');

  expect(screen.getByRole('button', {name: 'Zoom in'})).toBeOnTheScreen();
});

it('shows a placeholder for a missing photo file', async () => {
  await renderDetail({photoRef: 'missing.jpg'});

  fireEvent(screen.getByRole('img', {name: 'Photo of the receipt'}), 'error');

  expect(
    screen.getByRole('img', {name: 'Photo not on this phone'}),
  ).toBeOnTheScreen();
});

it('does not reopen the receipt on a double tap on "Mark redeemed"', async () => {
  await renderDetail();

  await pressButton('Mark redeemed');
  await pressImmediately('Reopen');

  expect(screen.getByText('Redeemed on')).toBeOnTheScreen();
});
