import {screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

/** Starts the app and opens the Reminders screen through the Wallet's bell. */
export async function renderReminders(wallet, services) {
  const appServices = await renderApp(wallet, services);
  await pressButton('Reminders');
  return appServices;
}

export function getToggle() {
  return screen.getByRole('switch', {name: 'Remind me'});
}

export function pressToggle() {
  return pressControl('switch', 'Remind me');
}
