import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../fakes/fakeServices';
import {getAlarmTimes, MONDAY_AND_FRIDAY} from '../../state/reminders/support';
import {buildReceipt} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {advanceTime, restartApp} from '../../support/renderApp';
import {getToggle, pressToggle, renderReminders} from './support';

it('shows the next reminder', async () => {
  await renderReminders({reminderSettings: MONDAY_AND_FRIDAY});

  expect(
    screen.getByText('Next: Monday, 11.01.2027 at 17:30'),
  ).toBeOnTheScreen();
});

it('moves on to the following reminder when the next one is due', async () => {
  await renderReminders({
    reminderSettings: {...MONDAY_AND_FRIDAY, time: '17:43'},
  });
  expect(screen.getByText(/^Next: Friday, 08.01./)).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText(/^Next: Monday, 11.01./)).toBeOnTheScreen();
});

it('keeps reminders on after a restart', async () => {
  const services = await renderReminders();
  await pressToggle();

  await restartApp(services);
  await pressButton('Reminders');

  expect(getToggle()).toBeChecked();
});

it('cancels every reminder when the toggle is turned off', async () => {
  const {notifications} = await renderReminders({
    reminderSettings: MONDAY_AND_FRIDAY,
  });

  await pressToggle();

  expect(getAlarmTimes(notifications)).toEqual([]);
  expect(screen.queryByText(/^Next:/)).not.toBeOnTheScreen();
});

it('requests the permission once on a double tap', async () => {
  const {notifications} = await renderReminders();
  notifications.requestPermission = jest.fn(() => new Promise(() => {}));

  await pressToggle();
  await pressToggle();

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('keeps the last weekday selected and says why', async () => {
  await renderReminders({reminderSettings: {enabled: true, weekdays: [5]}});

  await pressControl('checkbox', 'Friday');

  expect(screen.getByRole('checkbox', {name: 'Friday'})).toBeChecked();
  expect(screen.getByText(/^Keep at least one day/)).toBeOnTheScreen();
});

describe('the time picker', () => {
  it('does not accept an invalid time', async () => {
    await renderReminders();
    await pressButton('Time: 09:00');

    await enterText('Hour', '24');

    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  it('keeps the old time on Cancel', async () => {
    await renderReminders();
    await pressButton('Time: 09:00');
    await enterText('Hour', '17');

    await pressButton('Cancel');

    expect(screen.getByRole('button', {name: 'Time: 09:00'})).toBeOnTheScreen();
  });
});

describe('the hint about late delivery', () => {
  it('is shown on Android', async () => {
    await renderReminders();

    expect(screen.getByText(/up to an hour late/)).toBeOnTheScreen();
  });

  it('is not shown on iOS', async () => {
    const services = createFakeServices();
    services.notifications.hasInexactAlarms = false;

    await renderReminders({}, services);

    expect(screen.queryByText(/up to an hour late/)).not.toBeOnTheScreen();
  });
});

describe('the test reminder', () => {
  it('has the text of the preview', async () => {
    const {notifications} = await renderReminders({
      receipts: [buildReceipt({amountCents: 1458})],
    });
    const body = 'You have €14.58 in open receipts';

    await pressButton('Send a test reminder');

    expect(screen.getByText(body)).toBeOnTheScreen();
    expect([...notifications.displayed.values()]).toMatchObject([{body}]);
  });

  it('does not turn reminders on', async () => {
    await renderReminders();

    await pressButton('Send a test reminder');

    expect(getToggle()).not.toBeChecked();
  });

  it('is not sent without the permission', async () => {
    const {notifications} = await renderReminders();
    notifications.permission = 'denied';

    await pressButton('Send a test reminder');

    expect(notifications.displayed.size).toBe(0);
    expect(screen.getByText(/^Allow notifications to/)).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const {notifications} = await renderReminders();
    notifications.displayNotification = () => Promise.reject(new Error());

    await pressButton('Send a test reminder');

    expect(screen.getByText(/^Couldn’t send/)).toBeOnTheScreen();
  });
});
