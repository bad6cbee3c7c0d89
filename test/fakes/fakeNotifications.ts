import type {
  ReminderContent,
  ReminderTrigger,
} from '../../src/domain/reminderTriggers';
import type {
  DeliveryHandler,
  NotificationPermission,
} from '../../src/services/NotificationService';

const REPEAT_INTERVAL_MS = 168 * 3_600_000;

/** Behaves like Notifee on Android, which keeps its list of triggers apart from the OS's alarms. */
export function createFakeNotifications() {
  const pressListeners = new Set<() => void>();
  let handleDelivery: DeliveryHandler | undefined;

  const notifications = {
    hasInexactAlarms: true,
    permission: 'granted' as NotificationPermission,
    permissionRequestCount: 0,
    channelName: null as string | null,
    triggers: new Map<string, ReminderTrigger>(),
    /** The due time of each alarm, by trigger id. */
    alarms: new Map<string, number>(),
    displayed: new Map<string, ReminderContent>(),

    getPermission: async (): Promise<NotificationPermission> =>
      notifications.permission,
    async requestPermission(): Promise<NotificationPermission> {
      notifications.permissionRequestCount++;
      if (notifications.permission === 'notRequested') {
        notifications.permission = 'granted';
      }
      return notifications.permission;
    },
    async openSettings() {},
    async createChannel(name: string) {
      notifications.channelName = name;
    },
    getTriggers: async (): Promise<ReminderTrigger[]> => [
      ...notifications.triggers.values(),
    ],
    async createTrigger(trigger: ReminderTrigger) {
      if (trigger.timestamp <= Date.now()) {
        throw new RangeError(
          `timestamp must be in the future, received ${trigger.timestamp}`,
        );
      }
      notifications.armTrigger(trigger);
    },
    async cancelTriggers(ids: string[]) {
      for (const id of ids) {
        notifications.triggers.delete(id);
        notifications.alarms.delete(id);
      }
    },
    async displayNotification(id: string, content: ReminderContent) {
      notifications.displayed.set(id, content);
      handleDelivery?.(id);
    },
    async cancelDisplayedNotifications() {
      notifications.displayed.clear();
    },
    setDeliveryHandler(handler: DeliveryHandler) {
      handleDelivery = handler;
    },
    addPressListener(listener: () => void) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },

    /** Lists `trigger` unchanged, and sets its alarm to its first repeat in the future. */
    armTrigger(trigger: ReminderTrigger) {
      let dueTime = trigger.timestamp;
      while (dueTime <= Date.now()) {
        dueTime += REPEAT_INTERVAL_MS;
      }
      notifications.triggers.set(trigger.id, trigger);
      notifications.alarms.set(trigger.id, dueTime);
    },
    /** Reports the delivery first and re-arms the alarm afterwards. */
    fireAlarm(id: string) {
      const trigger = notifications.triggers.get(id)!;
      notifications.displayNotification(id, trigger);
      notifications.armTrigger(trigger);
    },
    pressNotification() {
      pressListeners.forEach(listener => listener());
    },
  };
  return notifications;
}
