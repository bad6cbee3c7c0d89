import {act, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../fakes/fakeServices';
import {enterText, getBalance, pressButton} from '../../support/interactions';
import {openManualForm, scanCode} from '../../support/receiptFlows';
import {advanceTime, renderApp} from '../../support/renderApp';
import {renderReminders} from './support';

async function tapReminder({notifications}) {
  await act(async () => notifications.pressNotification());
  await advanceTime();
}

it('opens the Wallet from another tab', async () => {
  const services = await renderApp();
  await pressButton('Settings');

  await tapReminder(services);

  expect(getBalance()).toBeOnTheScreen();
});

it('opens the Wallet again on a later tap', async () => {
  const services = await renderApp();
  await tapReminder(services);
  await pressButton('Settings');

  await tapReminder(services);

  expect(getBalance()).toBeOnTheScreen();
});

it('opens the Wallet from a pushed screen', async () => {
  const services = await renderReminders();

  await tapReminder(services);

  expect(getBalance()).toBeOnTheScreen();
});

it('opens the Wallet when the tap starts the app', async () => {
  const services = createFakeServices();
  services.notifications.addPressListener = listener => {
    listener();
    return () => {};
  };

  await renderApp({}, services);

  expect(getBalance()).toBeOnTheScreen();
});

it('keeps a form with its typed text', async () => {
  const services = await renderApp();
  await openManualForm();
  await enterText('Amount', '3.25');

  await tapReminder(services);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3.25');
});

it('keeps a form that holds only a scanned code', async () => {
  const services = await renderApp();
  await scanCode('qr', 'BON-0042');

  await tapReminder(services);

  expect(screen.getByText('BON-0042')).toBeOnTheScreen();
});

it('asks before it leaves a changed form for the Wallet', async () => {
  const services = await renderApp();
  await openManualForm();
  await enterText('Amount', '3.25');
  await tapReminder(services);

  await pressButton('Go to Wallet');
  await pressButton('Discard');

  expect(getBalance()).toBeOnTheScreen();
});
