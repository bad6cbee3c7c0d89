import type {PendingPhoto, Receipt} from './receipt';
import type {AppSettings, ReminderSettings} from './settings';
import type {Store} from './store';

export interface WalletRecords {
  receipts: Receipt[];
  stores: Store[];
  pendingPhotos: PendingPhoto[];
}

/** Everything that the app persists. */
export interface Wallet extends WalletRecords {
  reminderSettings: ReminderSettings;
  appSettings: AppSettings;
}
