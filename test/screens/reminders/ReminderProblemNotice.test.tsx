import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../fakes/fakeServices';
import {getAlarmTimes, MONDAY_AND_FRIDAY} from '../../state/reminders/support';
import {pressButton, setAppActive} from '../../support/interactions';
import {getToggle, pressToggle, renderReminders} from './support';

async function changePermissionInSettings(services, permission) {
  await setAppActive(services, false);
  services.notifications.permission = permission;
  await setAppActive(services, true);
}

it('shows no problem before the first request, which Android reports as denied', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';

  await renderReminders({}, services);

  expect(screen.queryByText('Open settings')).not.toBeOnTheScreen();
});

it('opens the system settings after a denial', async () => {
  const {notifications} = await renderReminders();
  notifications.permission = 'denied';
  const openSettings = jest.spyOn(notifications, 'openSettings');
  await pressToggle();

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

it.each([
  ['denied', 'Notifications are turned off'],
  ['channelBlocked', 'Reminders are blocked'],
])(
  'shows %s on foreground in place of the next reminder',
  async (permission, title) => {
    const services = await renderReminders({
      reminderSettings: MONDAY_AND_FRIDAY,
    });

    await changePermissionInSettings(services, permission);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText(/^Next:/)).not.toBeOnTheScreen();
  },
);

it('resumes when a revoked permission is granted again', async () => {
  const services = await renderReminders({reminderSettings: MONDAY_AND_FRIDAY});
  await changePermissionInSettings(services, 'denied');

  await changePermissionInSettings(services, 'granted');

  expect(getToggle()).toBeChecked();
  expect(screen.getByText(/^Next:/)).toBeOnTheScreen();
});

it('offers the prompt on an iPhone that was restored with reminders on', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'notRequested';
  await renderReminders({reminderSettings: MONDAY_AND_FRIDAY}, services);

  await pressButton('Allow');

  expect(screen.getByText(/^Next:/)).toBeOnTheScreen();
});

describe('a failure to schedule', () => {
  const title = 'Couldn’t update your reminders';

  async function renderFailure() {
    const {notifications} = await renderReminders();
    const createTrigger = jest
      .spyOn(notifications, 'createTrigger')
      .mockRejectedValue(new Error());
    await pressToggle();
    createTrigger.mockRestore();
    return notifications;
  }

  it('is shown', async () => {
    await renderFailure();

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('ends with a successful retry', async () => {
    const notifications = await renderFailure();

    await pressButton('Retry');

    expect(screen.queryByText(title)).not.toBeOnTheScreen();
    expect(getAlarmTimes(notifications)).toEqual(['09.01.2027, 09:00']);
  });
});
