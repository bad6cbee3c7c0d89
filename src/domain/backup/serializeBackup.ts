import dayjs from 'dayjs';

import type {Wallet, WalletRecords} from '../../types/wallet';
import {collectPhotoRefs, filterOpenReceipts} from '../wallet';
import {
  BACKUP_APP_NAME,
  BACKUP_VERSION,
  backupAppSettingsSchema,
  backupReminderSettingsSchema,
} from './backupFormat';

/** Returns a name such as `bonparat-export-2027-01-08.json`. */
export function createFileName(kind: 'export' | 'raw-data', now: Date): string {
  return `${BACKUP_APP_NAME}-${kind}-${dayjs(now).format('YYYY-MM-DD')}.json`;
}

/** Lists the photos that belong in an export, starting with those that no stored code can replace. */
export function listBackupPhotoRefs({
  receipts,
  pendingPhotos,
}: WalletRecords): string[] {
  const openReceipts = filterOpenReceipts(receipts);
  return [
    ...collectPhotoRefs([
      ...pendingPhotos,
      ...openReceipts.filter(({code}) => code === null),
      ...openReceipts,
    ]),
  ];
}

export function serializeBackup(
  wallet: Wallet,
  base64ByPhotoRef: ReadonlyMap<string, string>,
  now: Date,
): string {
  const content = {
    app: BACKUP_APP_NAME,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    receipts: wallet.receipts,
    stores: wallet.stores,
    pendingPhotos: wallet.pendingPhotos,
    reminderSettings: backupReminderSettingsSchema.parse(
      wallet.reminderSettings,
    ),
    appSettings: backupAppSettingsSchema.parse(wallet.appSettings),
    photos: Object.fromEntries(base64ByPhotoRef),
  };
  return JSON.stringify(content, null, 2);
}
