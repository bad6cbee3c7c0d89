import {screen} from '@testing-library/react-native';

import {
  getToggle,
  pressToggle,
  renderReminders,
} from '../screens/reminders/support';
import {getAlarmTimes} from '../state/reminders/support';
import {enterText, pressButton, pressControl} from '../support/interactions';

it('schedules two weekly notifications for Monday and Friday at 17:30', async () => {
  const {notifications} = await renderReminders();

  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', 'Monday');
  await pressControl('checkbox', 'Friday');
  await pressButton('Time: 09:00');
  await enterText('Hour', '17');
  await enterText('Minute', '30');
  await pressButton('Done');
  await pressToggle();

  expect(getToggle()).toBeChecked();
  expect(getAlarmTimes(notifications)).toEqual([
    '11.01.2027, 17:30',
    '15.01.2027, 17:30',
  ]);
});

it('reverts the toggle and says why when the permission is denied', async () => {
  const {notifications} = await renderReminders();
  notifications.permission = 'denied';

  await pressToggle();

  expect(getToggle()).not.toBeChecked();
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
  expect(getAlarmTimes(notifications)).toEqual([]);
});
