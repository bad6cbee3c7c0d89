import type {Receipt} from '../types/receipt';
import type {Wallet, WalletRecords} from '../types/wallet';
import {resolveCountry} from './locale';
import {DEFAULT_APP_SETTINGS, DEFAULT_REMINDER_SETTINGS} from './recordSchemas';

// AsyncStorage on Android writes a value above about 2 MB but cannot read it back.
const MAX_RECORD_BYTES = 1_900_000;
// Redeeming lengthens `status` and `redeemedAt`. It is never refused, so its bytes are reserved.
const REDEMPTION_BYTES = 26;

export function createEmptyWallet(regionCode: string): Wallet {
  return {
    receipts: [],
    stores: [],
    pendingPhotos: [],
    reminderSettings: DEFAULT_REMINDER_SETTINGS,
    appSettings: {...DEFAULT_APP_SETTINGS, country: resolveCountry(regionCode)},
  };
}

export function hasRecords({
  receipts,
  stores,
  pendingPhotos,
}: WalletRecords): boolean {
  return receipts.length + stores.length + pendingPhotos.length > 0;
}

export function filterOpenReceipts(receipts: Receipt[]): Receipt[] {
  return receipts.filter(({status}) => status === 'open');
}

/** Returns each `photoRef` of `records` once, in their order. */
export function collectPhotoRefs(
  records: readonly {photoRef: string | null}[],
): ReadonlySet<string> {
  return new Set(
    records.map(({photoRef}) => photoRef).filter(photoRef => photoRef !== null),
  );
}

export function exceedsStorageLimit({
  receipts,
  stores,
  pendingPhotos,
}: WalletRecords): boolean {
  const byteCount = new TextEncoder().encode(
    JSON.stringify([receipts, stores, pendingPhotos]),
  ).length;
  const openCount = filterOpenReceipts(receipts).length;
  return byteCount + openCount * REDEMPTION_BYTES > MAX_RECORD_BYTES;
}
