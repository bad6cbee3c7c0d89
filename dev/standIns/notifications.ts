import type {NotificationService} from '../../src/services/NotificationService';
import {createFakeNotifications} from '../../test/fakes/fakeNotifications';

/** `?notifications=` takes `denied`, `notRequested`, `channelBlocked` or `failing`. */
export function createNotificationStandIn(
  query: URLSearchParams,
): NotificationService {
  const mode = query.get('notifications');
  const notifications = createFakeNotifications();

  if (
    mode === 'denied' ||
    mode === 'notRequested' ||
    mode === 'channelBlocked'
  ) {
    notifications.permission = mode;
  }
  if (mode === 'failing') {
    notifications.createTrigger = () =>
      Promise.reject(new Error('notifications=failing rejects every trigger'));
  }

  return {
    ...notifications,
    openSettings: async () =>
      console.info('A phone opens the notification settings here.'),
    displayNotification: async (_id, {title, body}) =>
      console.info(`A phone shows "${title}: ${body}" here.`),
  };
}
