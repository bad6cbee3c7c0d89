import {hasFile} from '../../nativeProjects/projectFiles';

const TRIGGER = {
  id: 'reminder-5',
  weekday: 5,
  time: '17:30',
  timestamp: Date.parse('2027-01-15T17:30'),
  title: 'Take your receipts along',
  body: 'You have €3.25 in open receipts',
  language: 'en',
};
const EVENT_NAME = 'app.notifee.notification-event';
// The values of Notifee's enums, as its native code reads and writes them.
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS, DELIVERED, TRIGGER_CREATED] = [0, 1, 3, 7];
const WEEKLY = 2;
const SET_AND_ALLOW_WHILE_IDLE = 1;
const TRIGGERS_ONLY = 2;

/** Loads the adapter and Notifee's real JavaScript, with its validators, over a mocked native module. */
function loadService(platform) {
  jest.resetModules();
  const reactNative = require('react-native');
  const {AppRegistry, DeviceEventEmitter, Linking} = reactNative;
  const createMethod = result => jest.fn().mockResolvedValue(result);
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: createMethod(),
    cancelDisplayedNotifications: createMethod(),
    createChannel: createMethod(),
    createTriggerNotification: createMethod(),
    displayNotification: createMethod(),
    getNotificationSettings: createMethod({authorizationStatus: AUTHORIZED}),
    getTriggerNotifications: createMethod([]),
    isChannelBlocked: createMethod(false),
    openNotificationSettings: createMethod(),
    requestPermission: createMethod({authorizationStatus: AUTHORIZED}),
  };
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const createEvent = type => ({type, detail: {notification: TRIGGER}});

  return {
    service: require('../../../src/services/native/notificationService')
      .notificationService,
    nativeModule,
    Linking,
    emitEvent: {
      foreground: type =>
        DeviceEventEmitter.emit(EVENT_NAME, createEvent(type)),
      background: type => headlessTasks.get(EVENT_NAME)()(createEvent(type)),
    },
  };
}

/** Returns what the native module receives for `TRIGGER`. */
async function createNativeTrigger(platform) {
  const {service, nativeModule} = loadService(platform);
  await service.createTrigger(TRIGGER);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T17:42')});
});

describe('triggers', () => {
  it('repeats weekly on an inexact alarm that fires in Doze', async () => {
    const {trigger} = await createNativeTrigger('android');

    expect(trigger).toMatchObject({
      timestamp: TRIGGER.timestamp,
      repeatFrequency: WEEKLY,
      alarmManager: {type: SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  it('launches the app on a tap', async () => {
    const {notification} = await createNativeTrigger('android');

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  it('names a small icon that the Android project has', async () => {
    const {notification} = await createNativeTrigger('android');
    const fileName = `${notification.android.smallIcon}.xml`;

    expect(hasFile(`android/app/src/main/res/drawable/${fileName}`)).toBe(true);
  });

  it('plays a sound on iOS', async () => {
    const {notification} = await createNativeTrigger('ios');

    expect(notification.ios.sound).toBe('default');
  });

  it.each(['android', 'ios'])('reads a trigger back on %s', async platform => {
    const entry = await createNativeTrigger(platform);
    const {service, nativeModule} = loadService(platform);
    nativeModule.getTriggerNotifications.mockResolvedValue([entry]);

    expect(await service.getTriggers()).toEqual([TRIGGER]);
  });

  it('skips the empty entry that iOS lists for a foreign request', async () => {
    const {service, nativeModule} = loadService('ios');
    nativeModule.getTriggerNotifications.mockResolvedValue([{}]);

    expect(await service.getTriggers()).toEqual([]);
  });

  it('rejects a timestamp that is not in the future', async () => {
    const {service} = loadService('android');

    await expect(
      service.createTrigger({...TRIGGER, timestamp: Date.now()}),
    ).rejects.toThrow('must be in the future');
  });

  it('cancels a trigger without its displayed notification', async () => {
    const {service, nativeModule} = loadService('android');

    await service.cancelTriggers([TRIGGER.id]);

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      [TRIGGER.id],
      TRIGGERS_ONLY,
      null,
    );
  });
});

it('displays a notification on the named channel, which has a sound', async () => {
  const {service, nativeModule} = loadService('android');

  await service.createChannel('Erinnerungen');
  await service.displayNotification('reminder-test', TRIGGER);

  const [{android}] = nativeModule.displayNotification.mock.lastCall;
  expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
    {id: android.channelId, name: 'Erinnerungen', sound: 'default'},
  ]);
});

describe('permission', () => {
  it.each([
    ['granted', AUTHORIZED],
    ['denied', DENIED],
  ])('resolves a request with %s', async (expected, authorizationStatus) => {
    const {service, nativeModule} = loadService('ios');
    nativeModule.requestPermission.mockResolvedValue({authorizationStatus});

    expect(await service.requestPermission()).toBe(expected);
  });

  it('reports that iOS has not asked yet', async () => {
    const {service, nativeModule} = loadService('ios');
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: NOT_DETERMINED,
    });

    expect(await service.getPermission()).toBe('notRequested');
  });

  it('reports a blocked channel although the app is authorized', async () => {
    const {service, nativeModule} = loadService('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await service.getPermission()).toBe('channelBlocked');
  });

  it.each([
    ["the blocked channel's", true, 'reminders'],
    ["the app's", false, null],
  ])('opens %s settings on Android', async (_name, isBlocked, channelId) => {
    const {service, nativeModule} = loadService('android');
    nativeModule.isChannelBlocked.mockResolvedValue(isBlocked);

    await service.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(
      channelId,
    );
  });

  it("opens the app's settings on iOS", async () => {
    const {service, Linking} = loadService('ios');

    await service.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe.each(['foreground', 'background'])('Android %s events', appState => {
  it('passes only a delivery to the delivery handler', async () => {
    const {service, emitEvent} = loadService('android');
    const handleDelivery = jest.fn();
    service.setDeliveryHandler(handleDelivery);

    for (const type of [TRIGGER_CREATED, DELIVERED, PRESS, DISMISSED]) {
      await emitEvent[appState](type);
    }

    expect(handleDelivery.mock.calls).toEqual([[TRIGGER.id]]);
  });

  it('reports a tap until the listener unsubscribes', async () => {
    const {service, emitEvent} = loadService('android');
    const handlePress = jest.fn();
    const unsubscribe = service.addPressListener(handlePress);

    await emitEvent[appState](PRESS);
    unsubscribe();
    await emitEvent[appState](PRESS);

    expect(handlePress).toHaveBeenCalledTimes(1);
  });
});

it('keeps the headless task running until the delivery handler has finished', async () => {
  const {service, emitEvent} = loadService('android');
  service.setDeliveryHandler(() => new Promise(() => {}));
  const handleTaskEnd = jest.fn();

  emitEvent.background(DELIVERED).then(handleTaskEnd);
  await jest.advanceTimersByTimeAsync(0);

  expect(handleTaskEnd).not.toHaveBeenCalled();
});

it.each([
  ['android', true],
  ['ios', false],
])('sets hasInexactAlarms on %s to %s', (platform, expected) => {
  expect(loadService(platform).service.hasInexactAlarms).toBe(expected);
});
