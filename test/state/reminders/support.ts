import {formatDateTime} from '../../../src/domain/dates';
import {createReduxStore} from '../../../src/state/createReduxStore';
import {STORAGE_KEY} from '../../../src/state/persistence/storedWallet';
import {registerBackgroundReminders} from '../../../src/state/reminders/backgroundReminders';
import {createFakeServices} from '../../fakes/fakeServices';
import {
  buildReceipt,
  buildWallet,
  NOW,
  serializeWallet,
} from '../../support/builders';

export const MONDAY_AND_FRIDAY = {
  enabled: true,
  weekdays: [1, 5],
  time: '17:30',
};

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
});

export function setLocalTime(localDateTime) {
  jest.setSystemTime(new Date(localDateTime));
}

/** Starts the app without its UI. By default it holds €3.25, with reminders on Monday and Friday at 17:30. */
export async function launchApp(overrides, services = createFakeServices()) {
  const wallet = buildWallet({
    receipts: [buildReceipt()],
    ...overrides,
    reminderSettings: {...MONDAY_AND_FRIDAY, ...overrides?.reminderSettings},
  });
  services.storage.values.set(STORAGE_KEY, serializeWallet(wallet));
  registerBackgroundReminders(services);
  const [reduxStore] = await Promise.all([
    createReduxStore(services, wallet),
    jest.advanceTimersByTimeAsync(0),
  ]);
  await jest.advanceTimersByTimeAsync(0);

  async function dispatchAndWait(action) {
    const result = await reduxStore.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
    return result;
  }

  const {notifications} = services;
  return {services, notifications, reduxStore, dispatchAndWait};
}

/** Fires the alarm, and waits until the delivery handler has finished. */
export async function deliverReminder(notifications, id) {
  notifications.fireAlarm(id);
  await jest.advanceTimersByTimeAsync(2000);
}

/** The local due times of the OS's alarms, soonest first. */
export function getAlarmTimes(notifications) {
  return [...notifications.alarms.values()]
    .sort((first, second) => first - second)
    .map(formatDateTime);
}

/** The distinct bodies of the scheduled triggers. */
export function getTriggerBodies(notifications) {
  const triggers = [...notifications.triggers.values()];
  return [...new Set(triggers.map(({body}) => body))];
}
