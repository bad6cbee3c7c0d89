import dayjs from 'dayjs';

import {formatDate, formatDateTime} from '../../../src/domain/dates';
import {appActivated} from '../../../src/state/appActions';
import {STORAGE_KEY} from '../../../src/state/persistence/storedWallet';
import {registerBackgroundReminders} from '../../../src/state/reminders/backgroundReminders';
import {
  deliverReminder,
  getAlarmTimes,
  getTriggerBodies,
  launchApp,
  setLocalTime,
} from './support';

describe('52 weeks without opening the app', () => {
  const firstMonday = dayjs('2027-01-11T00:00');
  const endTime = firstMonday.add(52, 'week').valueOf();

  /** Fires each alarm `delayMinutes` late, and returns the local times at which they were due. */
  async function deliverAllWeeks(reminderSettings, delayMinutes) {
    setLocalTime('2027-01-10T23:59');
    const {notifications} = await launchApp({reminderSettings});
    const findNextAlarm = () =>
      [...notifications.alarms].sort(
        ([, first], [, second]) => first - second,
      )[0];
    const dueTimes = [];
    let [id, dueTime] = findNextAlarm();
    while (dueTime < endTime) {
      jest.setSystemTime(dueTime + delayMinutes * 60_000);
      await deliverReminder(notifications, id);
      expect(notifications.displayed.get(id).body).toContain('€3.25');
      dueTimes.push(formatDateTime(dueTime));
      [id, dueTime] = findNextAlarm();
    }
    return dueTimes;
  }

  function listExpectedTimes({weekdays, time}) {
    return Array.from({length: 52}).flatMap((_, weekIndex) =>
      weekdays.map(weekday => {
        const day = firstMonday.add(weekIndex * 7 + weekday - 1, 'day');
        return `${formatDate(day.toDate())}, ${time}`;
      }),
    );
  }

  it.each([
    [{weekdays: [1, 5], time: '17:30'}, 0],
    [{weekdays: [6], time: '09:00'}, 59],
    [{weekdays: [1], time: '00:00'}, 0],
    [{weekdays: [1, 2, 3, 4, 5, 6, 7], time: '23:45'}, 40],
  ])(
    'misses, doubles and shifts none of %j, delivered %i minutes late',
    async (schedule, delayMinutes) => {
      expect(await deliverAllWeeks(schedule, delayMinutes)).toEqual(
        listExpectedTimes(schedule),
      );
    },
  );

  it('moves Sunday 02:30 only on the night that skips it', async () => {
    const schedule = {weekdays: [7], time: '02:30'};

    expect(await deliverAllWeeks(schedule, 0)).toEqual(
      listExpectedTimes(schedule).map(dueTime =>
        dueTime.replace('28.03.2027, 02:30', '28.03.2027, 03:00'),
      ),
    );
  });
});

it('corrects the old trigger that Notifee re-arms over the renewed one', async () => {
  setLocalTime('2027-03-22T09:00');
  const {notifications} = await launchApp({reminderSettings: {weekdays: [1]}});
  const oldTrigger = notifications.triggers.get('reminder-1');
  setLocalTime('2027-03-22T17:30');

  notifications.displayNotification(oldTrigger.id, oldTrigger);
  await jest.advanceTimersByTimeAsync(200);
  notifications.armTrigger(oldTrigger);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getAlarmTimes(notifications)).toEqual(['29.03.2027, 17:30']);
});

it("keeps next week's reminder if the handler is suspended until that day", async () => {
  const {notifications} = await launchApp({reminderSettings: {weekdays: [1]}});
  setLocalTime('2027-01-11T17:30');
  notifications.fireAlarm('reminder-1');
  await jest.advanceTimersByTimeAsync(200);

  setLocalTime('2027-01-18T09:00');
  await jest.advanceTimersByTimeAsync(2000);

  expect(getAlarmTimes(notifications)).toEqual(['18.01.2027, 17:30']);
});

describe('an alarm that a clock change has made an hour early', () => {
  /** The handler does not run in the last week of summer time, so the alarm repeats after 168 hours. */
  async function deliverEarly() {
    setLocalTime('2027-10-25T09:00');
    const app = await launchApp({reminderSettings: {weekdays: [1]}});
    app.notifications.setDeliveryHandler(async () => {});
    setLocalTime('2027-10-25T17:30');
    await deliverReminder(app.notifications, 'reminder-1');
    expect(getAlarmTimes(app.notifications)).toEqual(['01.11.2027, 16:30']);

    registerBackgroundReminders(app.services);
    setLocalTime('2027-11-01T16:30');
    await deliverReminder(app.notifications, 'reminder-1');
    return app;
  }

  it('is not repeated at the right time of the same day', async () => {
    const {notifications} = await deliverEarly();

    expect(getAlarmTimes(notifications)).toEqual(['08.11.2027, 17:30']);
  });

  it('is not repeated after the app is opened', async () => {
    const {notifications, dispatchAndWait} = await deliverEarly();

    await dispatchAndWait(appActivated());

    expect(getAlarmTimes(notifications)).toEqual(['08.11.2027, 17:30']);
  });
});

describe('a delivery', () => {
  async function deliverOnMonday(notifications) {
    setLocalTime('2027-01-11T17:30');
    await deliverReminder(notifications, 'reminder-1');
  }

  it('never writes to storage', async () => {
    const {services, notifications} = await launchApp();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await deliverOnMonday(notifications);

    expect(setItem).not.toHaveBeenCalled();
  });

  it.each([
    ['cannot be read', () => Promise.reject(new Error('database locked'))],
    ['is truncated', async () => '{"receipts":['],
    ['is missing', async () => null],
  ])(
    'continues with the generic text if the wallet %s',
    async (_name, getItem) => {
      const {services, notifications} = await launchApp();
      services.storage.getItem = getItem;

      await deliverOnMonday(notifications);

      expect(getTriggerBodies(notifications)).toEqual([
        'Check your open receipts before you go shopping',
      ]);
      expect(getAlarmTimes(notifications)).toEqual([
        '15.01.2027, 17:30',
        '18.01.2027, 17:30',
      ]);
    },
  );

  it("keeps the app's language for the generic text", async () => {
    const {services, notifications} = await launchApp({
      appSettings: {language: 'de'},
    });
    services.storage.values.set(STORAGE_KEY, '{');

    await deliverOnMonday(notifications);

    expect(getTriggerBodies(notifications)).toEqual([
      'Schau vor dem Einkauf nach deinen offenen Bons',
    ]);
  });

  it("leaves the OS's own repeat in place if renewing fails", async () => {
    const {notifications} = await launchApp();
    jest.spyOn(notifications, 'createTrigger').mockRejectedValue(new Error());
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    await deliverOnMonday(notifications);

    expect(getAlarmTimes(notifications)).toContain('18.01.2027, 17:30');
  });
});
