import {screen} from '@testing-library/react-native';

import {injectFailure} from '../../state/persistence/launchState';
import {buildReceipt} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {chooseFromRowMenu} from '../../support/receiptFlows';
import {advanceTime, getStoredWallet, renderApp} from '../../support/renderApp';

function queryBanner() {
  return screen.queryByRole('alert', {name: /aren’t saved yet/});
}

async function redeemWithFailedWrite() {
  const services = await renderApp({receipts: [buildReceipt()]});
  injectFailure(services.storage, 'setItem');
  await chooseFromRowMenu('Mark redeemed');
  return services;
}

it('shows a banner that does not time out after a failed write', async () => {
  await redeemWithFailedWrite();

  await advanceTime(10_000);

  expect(queryBanner()).toBeOnTheScreen();
});

it('keeps the banner if Retry fails too', async () => {
  await redeemWithFailedWrite();

  await pressButton('Retry');

  expect(queryBanner()).toBeOnTheScreen();
});

it('stores the change and removes the banner if Retry succeeds', async () => {
  const services = await redeemWithFailedWrite();
  services.storage.setItem.mockRestore();

  await pressButton('Retry');

  expect(getStoredWallet(services).receipts[0].status).toBe('redeemed');
  expect(queryBanner()).toBeNull();
});

it('removes the banner once a later change is stored', async () => {
  const services = await redeemWithFailedWrite();
  services.storage.setItem.mockRestore();

  await pressButton('Undo');

  expect(queryBanner()).toBeNull();
});
