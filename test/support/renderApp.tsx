import {act, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '../../App';
import {
  parseStoredWallet,
  STORAGE_KEY,
} from '../../src/state/persistence/storedWallet';
import {createFakeServices} from '../fakes/fakeServices';
import {NOW, serializeWallet} from './builders';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
});

/** Advances the clock, and lets the promises and renders that are due finish. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app on fakes, with `wallet` already in storage if it is given. */
export async function renderApp(wallet, services = createFakeServices()) {
  if (wallet) {
    services.storage.values.set(STORAGE_KEY, serializeWallet(wallet));
  }
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  await advanceTime();
  return services;
}

/** Starts the app again on what `services` have stored. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp(undefined, services);
}

export function getStoredWallet(services) {
  return parseStoredWallet(services.storage.values.get(STORAGE_KEY));
}
