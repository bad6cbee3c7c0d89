import type {NotificationPermission} from '../../services/NotificationService';
import type {RootState} from '../rootReducer';

export type ReminderProblem =
  | Exclude<NotificationPermission, 'granted'>
  | 'schedulingFailed';

/** A missing permission is a problem only for a user who has asked for reminders. */
export function selectReminderProblem({
  reminderSettings: {enabled},
  reminderStatus: {permission, wasPermissionRequested, hasSchedulingFailed},
}: RootState): ReminderProblem | null {
  if (permission !== 'granted' && (enabled || wasPermissionRequested)) {
    return permission;
  }
  return hasSchedulingFailed ? 'schedulingFailed' : null;
}

export function selectIsReminderOfferVisible({
  receipts,
  reminderSettings: {enabled, isOfferDismissed},
}: RootState): boolean {
  return receipts.length > 0 && !enabled && !isOfferDismissed;
}
