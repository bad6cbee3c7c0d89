import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
  type TriggerNotification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {z} from 'zod';

import {WEEKDAYS} from '../../domain/reminderSchedule';
import type {
  ReminderContent,
  ReminderTrigger,
} from '../../domain/reminderTriggers';
import {COLORS} from '../../theme/colors';
import type {
  DeliveryHandler,
  NotificationPermission,
  NotificationService,
} from '../NotificationService';
import {linkService} from './linkService';

const CHANNEL_ID = 'reminders';
const SMALL_ICON_NAME = 'ic_notification';

const isAndroid = Platform.OS === 'android';

const triggerNotificationSchema = z.object({
  notification: z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    data: z.object({
      weekday: z.coerce.number().pipe(z.literal(WEEKDAYS)),
      time: z.string(),
      language: z.enum(['de', 'en']),
    }),
  }),
  trigger: z.object({timestamp: z.number()}),
});

const pressListeners = new Set<() => void>();
let handleDelivery: DeliveryHandler | undefined;

async function handleEvent({type, detail}: Event): Promise<void> {
  const id = detail.notification?.id;
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener());
  } else if (type === EventType.DELIVERED && isAndroid && id !== undefined) {
    await handleDelivery?.(id);
  }
}

// Notifee takes one background handler, which on Android also gets the tap that resumes the app.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

function createNotification(
  id: string,
  {title, body}: ReminderContent,
): Notification {
  return {
    id,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      color: COLORS.light.primary,
      showTimestamp: true,
      // Without it a tap does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

function parseTrigger(entry: TriggerNotification): ReminderTrigger | null {
  const result = triggerNotificationSchema.safeParse(entry);
  if (!result.success) {
    return null;
  }
  const {id, title, body, data} = result.data.notification;
  return {id, title, body, ...data, timestamp: result.data.trigger.timestamp};
}

async function resolvePermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notRequested';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return 'denied';
  }
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return isChannelBlocked ? 'channelBlocked' : 'granted';
}

async function getPermission(): Promise<NotificationPermission> {
  return resolvePermission(await notifee.getNotificationSettings());
}

export const notificationService: NotificationService = {
  hasInexactAlarms: isAndroid,

  getPermission,

  async requestPermission(): Promise<NotificationPermission> {
    return resolvePermission(
      await notifee.requestPermission({badge: false, carPlay: false}),
    );
  },

  async openSettings(): Promise<void> {
    // Notifee's function does nothing on iOS.
    if (!isAndroid) {
      return linkService.openAppSettings();
    }
    const isChannelBlocked = (await getPermission()) === 'channelBlocked';
    await notifee.openNotificationSettings(
      isChannelBlocked ? CHANNEL_ID : undefined,
    );
  },

  async createChannel(name: string): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name,
      importance: AndroidImportance.HIGH,
      // A channel is silent by default, and its sound cannot be changed later.
      sound: 'default',
    });
  },

  async getTriggers(): Promise<ReminderTrigger[]> {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(parseTrigger).filter(trigger => trigger !== null);
  },

  async createTrigger(trigger: ReminderTrigger): Promise<void> {
    const {id, weekday, time, language, timestamp} = trigger;
    await notifee.createTriggerNotification(
      {
        ...createNotification(id, trigger),
        data: {weekday: String(weekday), time, language},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        repeatFrequency: RepeatFrequency.WEEKLY,
        // Doze defers the default, WorkManager. An exact alarm fails silently without its permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },

  cancelTriggers(ids: string[]): Promise<void> {
    return notifee.cancelTriggerNotifications(ids);
  },

  async displayNotification(
    id: string,
    content: ReminderContent,
  ): Promise<void> {
    await notifee.displayNotification(createNotification(id, content));
  },

  cancelDisplayedNotifications(): Promise<void> {
    return notifee.cancelDisplayedNotifications();
  },

  setDeliveryHandler(handler: DeliveryHandler): void {
    handleDelivery = handler;
  },

  addPressListener(listener: () => void): () => void {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
};
