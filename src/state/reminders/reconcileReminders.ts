import {
  getTriggerChanges,
  type ReminderPlan,
  type ReminderTrigger,
} from '../../domain/reminderTriggers';
import type {NotificationService} from '../../services/NotificationService';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {getChannelName} from './reminderPlan';

interface ReconcileRequest {
  /** Called when the request's turn comes, so that it reads the newest state. Null changes nothing. */
  loadPlan(existingTriggers: ReminderTrigger[]): Promise<ReminderPlan | null>;
  deliveredId?: string;
  /** Also removes the reminders that are displayed, or due and not yet delivered. */
  isWalletDeleted?: boolean;
}

// The app and the delivery handler run in one JavaScript runtime, and share this queue.
const enqueueTask = createSerialQueue();

/** Brings the OS's triggers in line with a plan. Requests run one at a time, in order. */
export function reconcileReminders(
  notifications: NotificationService,
  {loadPlan, deliveredId, isWalletDeleted = false}: ReconcileRequest,
): Promise<void> {
  return enqueueTask(async () => {
    const existingTriggers = await notifications.getTriggers();
    const plan = await loadPlan(existingTriggers);
    if (plan === null) {
      return;
    }
    await notifications.createChannel(getChannelName(plan.content.language));

    const inexactTriggers =
      notifications.hasInexactAlarms && !isWalletDeleted
        ? existingTriggers
        : [];
    const {triggersToCreate, idsToCancel} = getTriggerChanges(
      plan,
      {inexactTriggers, deliveredId},
      new Date(),
    );
    // Nothing is awaited between reading the clock and creating the soonest trigger, which could expire.
    try {
      for (const trigger of triggersToCreate) {
        await notifications.createTrigger(trigger);
      }
    } finally {
      await notifications.cancelTriggers(idsToCancel);
      if (isWalletDeleted) {
        await notifications.cancelDisplayedNotifications();
      }
    }
  });
}
