import type {
  ReminderContent,
  ReminderTrigger,
} from '../domain/reminderTriggers';

/** Only iOS reports `notRequested`, and only Android `channelBlocked`. */
export type NotificationPermission =
  | 'granted'
  | 'notRequested'
  | 'denied'
  | 'channelBlocked';

export type DeliveryHandler = (notificationId: string) => Promise<void>;

export interface NotificationService {
  /** True on Android, whose alarms can be an hour late and repeat after 168 hours, whatever the local time. */
  hasInexactAlarms: boolean;
  /** Never shows a prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the page of the system settings on which the user can unblock reminders. */
  openSettings(): Promise<void>;
  /** Creates or renames the Android channel. */
  createChannel(name: string): Promise<void>;
  /** Can list triggers whose alarms the OS has dropped. */
  getTriggers(): Promise<ReminderTrigger[]>;
  /** Replaces the trigger with the same id. Rejects unless `trigger.timestamp` is in the future. */
  createTrigger(trigger: ReminderTrigger): Promise<void>;
  /** Ignores unknown ids. */
  cancelTriggers(ids: string[]): Promise<void>;
  displayNotification(id: string, content: ReminderContent): Promise<void>;
  cancelDisplayedNotifications(): Promise<void>;
  /** Android calls `handler` after each delivery, also in a process without a UI. iOS never does. */
  setDeliveryHandler(handler: DeliveryHandler): void;
  /** Returns the function that unsubscribes `listener`. */
  addPressListener(listener: () => void): () => void;
}
