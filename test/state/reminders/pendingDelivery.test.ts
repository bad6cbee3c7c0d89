import {
  appActivated,
  appDeactivated,
  walletReplaced,
} from '../../../src/state/appActions';
import {receiptSaved} from '../../../src/state/receiptsSlice';
import {reminderSettingsChanged} from '../../../src/state/reminders/reminderSettingsSlice';
import {buildReceipt, buildWallet} from '../../support/builders';
import {
  deliverReminder,
  getAlarmTimes,
  getTriggerBodies,
  launchApp,
  MONDAY_AND_FRIDAY,
  setLocalTime,
} from './support';

const PENDING_ALARM_TIME = '08.01.2027, 17:30';

/** It is Friday 17:35, and Android has not delivered the reminder of 17:30 yet. */
async function launchWithPendingDelivery() {
  setLocalTime('2027-01-08T09:00');
  const app = await launchApp();
  setLocalTime('2027-01-08T17:35');
  return app;
}

it("keeps today's reminder when the app is launched", async () => {
  const {services, notifications} = await launchWithPendingDelivery();

  await launchApp({}, services);

  expect(getAlarmTimes(notifications)).toContain(PENDING_ALARM_TIME);
});

it.each([
  ['the app returns to the foreground', appActivated()],
  ['the balance changes', receiptSaved(buildReceipt())],
  ['another weekday changes', reminderSettingsChanged({weekdays: [2, 5]})],
])("keeps today's reminder when %s", async (_name, action) => {
  const {notifications, dispatchAndWait} = await launchWithPendingDelivery();

  await dispatchAndWait(action);

  expect(getAlarmTimes(notifications)).toContain(PENDING_ALARM_TIME);
});

it.each([
  ['the time changes', reminderSettingsChanged({time: '17:00'})],
  ['its weekday is deselected', reminderSettingsChanged({weekdays: [1]})],
  ['reminders are turned off', reminderSettingsChanged({enabled: false})],
  [
    'the wallet is replaced',
    walletReplaced(buildWallet({reminderSettings: MONDAY_AND_FRIDAY})),
  ],
])("drops today's reminder when %s", async (_name, action) => {
  const {notifications, dispatchAndWait} = await launchWithPendingDelivery();

  await dispatchAndWait(action);

  expect(getAlarmTimes(notifications)).not.toContain(PENDING_ALARM_TIME);
});

it('keeps a due repeat of a trigger that still lists its first timestamp', async () => {
  const {notifications, dispatchAndWait} = await launchWithPendingDelivery();
  notifications.setDeliveryHandler(async () => {});
  await deliverReminder(notifications, 'reminder-5');

  setLocalTime('2027-01-15T17:35');
  await dispatchAndWait(appActivated());

  expect(getAlarmTimes(notifications)).toContain('15.01.2027, 17:30');
});

it('moves on to next week when the app is left after the hour', async () => {
  const {notifications, dispatchAndWait} = await launchWithPendingDelivery();

  setLocalTime('2027-01-08T18:31');
  await dispatchAndWait(appDeactivated());

  expect(getAlarmTimes(notifications)).toContain('15.01.2027, 17:30');
});

it('applies a balance change to the kept trigger after its delivery', async () => {
  const {notifications, dispatchAndWait} = await launchWithPendingDelivery();
  await dispatchAndWait(receiptSaved(buildReceipt({amountCents: 100})));

  await deliverReminder(notifications, 'reminder-5');

  expect(getTriggerBodies(notifications)).toEqual([
    'You have €4.25 in open receipts',
  ]);
});

it('applies a balance change at once on iOS, which delivers on time', async () => {
  const {notifications, dispatchAndWait} = await launchWithPendingDelivery();
  notifications.hasInexactAlarms = false;

  await dispatchAndWait(receiptSaved(buildReceipt({amountCents: 100})));

  expect(getTriggerBodies(notifications)).toEqual([
    'You have €4.25 in open receipts',
  ]);
});
