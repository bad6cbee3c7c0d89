import {appActivated, walletReplaced} from '../../../src/state/appActions';
import {appSettingsChanged} from '../../../src/state/appSettingsSlice';
import {receiptSaved} from '../../../src/state/receiptsSlice';
import {selectReminderProblem} from '../../../src/state/reminders/reminderSelectors';
import {reminderSettingsChanged} from '../../../src/state/reminders/reminderSettingsSlice';
import {buildReceipt, buildWallet, NOW} from '../../support/builders';
import {
  deliverReminder,
  getAlarmTimes,
  getTriggerBodies,
  launchApp,
  setLocalTime,
} from './support';

/** Makes the next `createTrigger` call take effect after `delayMs`. */
function delayNextCreation(notifications, delayMs) {
  jest
    .spyOn(notifications, 'createTrigger')
    .mockImplementationOnce(async trigger => {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      notifications.armTrigger(trigger);
    });
}

describe('at launch', () => {
  it('creates two triggers for Monday and Friday in an empty scheduler', async () => {
    const {notifications} = await launchApp();

    expect(getAlarmTimes(notifications)).toEqual([
      '11.01.2027, 17:30',
      '15.01.2027, 17:30',
    ]);
  });

  it('recreates listed triggers whose alarms the OS has dropped', async () => {
    const {services, notifications} = await launchApp();
    notifications.alarms.clear();

    await launchApp({}, services);

    expect(notifications.alarms.size).toBe(2);
  });

  it('never requests the permission', async () => {
    const {notifications} = await launchApp();

    expect(notifications.permissionRequestCount).toBe(0);
  });

  it('records one stable id for each weekday', async () => {
    const {reduxStore} = await launchApp();

    expect(reduxStore.getState().reminderSettings.scheduledIds).toEqual([
      'reminder-1',
      'reminder-5',
    ]);
  });
});

describe('on foreground', () => {
  it('returns to 02:30 after the night that skips it', async () => {
    setLocalTime('2027-03-27T12:00');
    const {notifications, dispatchAndWait} = await launchApp({
      reminderSettings: {weekdays: [7], time: '02:30'},
    });
    expect(getAlarmTimes(notifications)).toEqual(['28.03.2027, 03:00']);

    setLocalTime('2027-03-28T12:00');
    await dispatchAndWait(appActivated());

    expect(getAlarmTimes(notifications)).toEqual(['04.04.2027, 02:30']);
  });

  it("follows a change of the device's language", async () => {
    const {services, notifications, dispatchAndWait} = await launchApp({
      receipts: [],
    });
    services.locale.getLanguageCodes.mockReturnValue(['de']);

    await dispatchAndWait(appActivated());

    expect(getTriggerBodies(notifications)).toEqual(['Keine offenen Bons']);
  });

  it('writes nothing to storage', async () => {
    const {services, dispatchAndWait} = await launchApp();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await dispatchAndWait(appActivated());

    expect(setItem).not.toHaveBeenCalled();
  });

  it('does not fail when a trigger becomes due while the others are created', async () => {
    setLocalTime('2027-01-08T17:29:59.950');
    const {notifications, reduxStore} = await launchApp();
    delayNextCreation(notifications, 100);

    reduxStore.dispatch(appActivated());
    await jest.advanceTimersByTimeAsync(100);

    expect(selectReminderProblem(reduxStore.getState())).toBeNull();
  });
});

describe('after a change', () => {
  it('puts the new balance in every trigger', async () => {
    const {notifications, dispatchAndWait} = await launchApp();

    await dispatchAndWait(receiptSaved(buildReceipt({amountCents: 100})));

    expect(getTriggerBodies(notifications)).toEqual([
      'You have €4.25 in open receipts',
    ]);
  });

  it('says "No open receipts" once the last one is redeemed', async () => {
    const {notifications, dispatchAndWait} = await launchApp({
      receipts: [buildReceipt({id: 'last'})],
    });

    await dispatchAndWait(
      receiptSaved(buildReceipt({id: 'last', redeemedAt: NOW})),
    );

    expect(getTriggerBodies(notifications)).toEqual(['No open receipts']);
  });

  it("translates the body and the channel to the app's language", async () => {
    const {notifications, dispatchAndWait} = await launchApp();

    await dispatchAndWait(appSettingsChanged({language: 'de'}));

    expect(getTriggerBodies(notifications)).toEqual([
      'Du hast 3,25\u00a0€ in offenen Bons',
    ]);
    expect(notifications.channelName).toBe('Erinnerungen an Einkaufstagen');
  });

  it('leaves the OS alone if the reminder is not affected', async () => {
    const {notifications, dispatchAndWait} = await launchApp();
    const createTrigger = jest.spyOn(notifications, 'createTrigger');

    await dispatchAndWait(appSettingsChanged({theme: 'dark'}));

    expect(createTrigger).not.toHaveBeenCalled();
  });

  it('ends in the last of rapid changes although an earlier one is slow', async () => {
    const {notifications, dispatchAndWait} = await launchApp();
    delayNextCreation(notifications, 500);

    await dispatchAndWait(reminderSettingsChanged({weekdays: [2, 3]}));
    await dispatchAndWait(reminderSettingsChanged({enabled: false}));
    await dispatchAndWait(
      reminderSettingsChanged({enabled: true, weekdays: [3], time: '08:00'}),
    );
    await jest.advanceTimersByTimeAsync(500);

    expect(getAlarmTimes(notifications)).toEqual(['13.01.2027, 08:00']);
  });

  it('cancels a deselected weekday even if creating the others fails', async () => {
    const {notifications, dispatchAndWait} = await launchApp();
    jest.spyOn(notifications, 'createTrigger').mockRejectedValue(new Error());

    await dispatchAndWait(reminderSettingsChanged({weekdays: [5]}));

    expect(getAlarmTimes(notifications)).toEqual(['15.01.2027, 17:30']);
  });

  it('leaves no trigger or displayed reminder behind an emptied wallet', async () => {
    const {notifications, dispatchAndWait} = await launchApp();
    setLocalTime('2027-01-11T17:30');
    await deliverReminder(notifications, 'reminder-1');

    await dispatchAndWait(walletReplaced(buildWallet()));

    expect(notifications.triggers.size).toBe(0);
    expect(notifications.displayed.size).toBe(0);
  });
});
