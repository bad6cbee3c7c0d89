import {screen} from '@testing-library/react-native';

import {buildReceipt} from '../../support/builders';
import {enterText, pressButton} from '../../support/interactions';
import {openManualForm} from '../../support/receiptFlows';
import {renderApp, restartApp} from '../../support/renderApp';
import {getToggle, pressToggle, renderReminders} from './support';

function queryOffer() {
  return screen.queryByText('Never leave a receipt behind');
}

it('appears after the first saved receipt', async () => {
  await renderApp();
  expect(queryOffer()).not.toBeOnTheScreen();

  await openManualForm();
  await enterText('Amount', '3.25');
  await pressButton('Save');

  expect(queryOffer()).toBeOnTheScreen();
});

it('stays dismissed after a restart', async () => {
  const services = await renderApp({receipts: [buildReceipt()]});

  await pressButton('No thanks');
  await restartApp(services);

  expect(queryOffer()).not.toBeOnTheScreen();
});

it('opens the Reminders screen without requesting the permission', async () => {
  const {notifications} = await renderApp({receipts: [buildReceipt()]});

  await pressButton('Choose days');

  expect(getToggle()).toBeOnTheScreen();
  expect(notifications.permissionRequestCount).toBe(0);
});

it('stays until reminders are turned on', async () => {
  await renderApp({receipts: [buildReceipt()]});

  await pressButton('Choose days');
  await pressButton('Back');

  expect(queryOffer()).toBeOnTheScreen();
});

it('is not shown to a user who has turned reminders on and off again', async () => {
  await renderReminders({receipts: [buildReceipt()]});

  await pressToggle();
  await pressToggle();
  await pressButton('Back');

  expect(queryOffer()).not.toBeOnTheScreen();
});
