import type {Services} from '../../services/Services';
import {readStoredWallet} from '../persistence/storedWallet';
import {reconcileReminders} from './reconcileReminders';
import {getPlanFromTriggers, getPlanFromWallet} from './reminderPlan';

const SECOND_PASS_DELAY_MS = 1000;
const SECOND_PASS_TIMEOUT_MS = 60_000;

/** Reads storage and never writes it, because the app can be running with a Redux store of its own. */
async function reconcileFromStorage(
  {notifications, storage, locale}: Services,
  deliveredId: string,
): Promise<void> {
  try {
    await reconcileReminders(notifications, {
      deliveredId,
      async loadPlan(existingTriggers) {
        const wallet = await readStoredWallet(storage).catch(() => null);
        return wallet === null
          ? getPlanFromTriggers(existingTriggers)
          : getPlanFromWallet(wallet, locale);
      },
    });
  } catch (error) {
    // There may be no UI. The OS keeps repeating the old triggers, and the next delivery tries again.
    console.warn(`reconciliation after ${deliveredId} failed`, error);
  }
}

/** Renews the triggers after each delivery, which keeps them at their local time while the app stays closed. */
export function registerBackgroundReminders(services: Services): void {
  services.notifications.setDeliveryHandler(async deliveredId => {
    const deadline = Date.now() + SECOND_PASS_TIMEOUT_MS;
    // The first pass cannot wait, because Notifee holds no wake lock.
    await reconcileFromStorage(services, deliveredId);
    // Notifee reports a delivery before it re-arms the old trigger, which can overwrite the first pass.
    await new Promise<void>(resolve =>
      setTimeout(resolve, SECOND_PASS_DELAY_MS),
    );
    // Android can suspend the timer for days. By then `deliveredId` would skip the next reminder.
    if (Date.now() < deadline) {
      await reconcileFromStorage(services, deliveredId);
    }
  });
}
