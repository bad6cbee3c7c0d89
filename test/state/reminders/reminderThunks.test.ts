import {selectReminderProblem} from '../../../src/state/reminders/reminderSelectors';
import {
  enableReminders,
  sendTestReminder,
} from '../../../src/state/reminders/reminderThunks';
import {getAlarmTimes, launchApp, setLocalTime} from './support';

describe('enableReminders', () => {
  it('resolves with true once the permission is granted', async () => {
    const {dispatchAndWait} = await launchApp({
      reminderSettings: {enabled: false},
    });

    expect(await dispatchAndWait(enableReminders())).toBe(true);
  });

  it('selects Saturday if no weekday is selected', async () => {
    const {notifications, dispatchAndWait} = await launchApp({
      reminderSettings: {enabled: false, weekdays: []},
    });

    await dispatchAndWait(enableReminders());

    expect(getAlarmTimes(notifications)).toEqual(['09.01.2027, 17:30']);
  });

  it('turns imported reminders off if the permission is denied', async () => {
    const {notifications, dispatchAndWait} = await launchApp();
    notifications.permission = 'denied';

    expect(await dispatchAndWait(enableReminders())).toBe(false);
    expect(getAlarmTimes(notifications)).toEqual([]);
  });

  it('reports a failure if the permission request rejects', async () => {
    const {notifications, reduxStore, dispatchAndWait} = await launchApp({
      reminderSettings: {enabled: false},
    });
    notifications.requestPermission = () => Promise.reject(new Error());

    expect(await dispatchAndWait(enableReminders())).toBe(false);
    expect(selectReminderProblem(reduxStore.getState())).toBe(
      'schedulingFailed',
    );
  });
});

describe('sendTestReminder', () => {
  it("does not use up today's reminder", async () => {
    setLocalTime('2027-01-08T17:00');
    const {notifications, dispatchAndWait} = await launchApp();

    await dispatchAndWait(sendTestReminder());

    expect(getAlarmTimes(notifications)).toContain('08.01.2027, 17:30');
  });
});
