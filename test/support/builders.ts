import {createEmptyWallet} from '../../src/domain/wallet';
import {STORAGE_VERSION} from '../../src/state/persistence/storedWallet';
import type {Receipt} from '../../src/types/receipt';
import type {Store} from '../../src/types/store';
import type {Wallet, WalletRecords} from '../../src/types/wallet';

/** A Friday, 17:42 in Berlin. */
export const NOW = '2027-01-08T16:42:00.000Z';

type WalletOverrides = Partial<WalletRecords> & {
  appSettings?: Partial<Wallet['appSettings']>;
  reminderSettings?: Partial<Wallet['reminderSettings']>;
};

let recordCount = 0;

/** An open receipt for €3.25 that was issued at `NOW`. Setting `redeemedAt` makes it a redeemed one. */
export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  const issuedAt = overrides.issuedAt ?? overrides.redeemedAt ?? NOW;
  return {
    id: `receipt-${++recordCount}`,
    storeId: null,
    amountCents: 325,
    itemCount: null,
    issuedAt,
    code: null,
    codeFormat: overrides.code ? 'code128' : null,
    hasLeadingFnc1: false,
    source: 'manual',
    status: overrides.redeemedAt ? 'redeemed' : 'open',
    redeemedAt: null,
    photoRef: null,
    note: null,
    createdAt: issuedAt,
    updatedAt: overrides.redeemedAt ?? issuedAt,
    ...overrides,
  };
}

export function buildStore(overrides: Partial<Store> = {}): Store {
  return {
    id: `store-${++recordCount}`,
    name: 'REWE',
    colorHex: '#D32F2F',
    lat: null,
    lng: null,
    address: null,
    placeRef: null,
    createdAt: '2025-01-01T10:00:00.000Z',
    ...overrides,
  };
}

export function buildWallet({
  appSettings,
  reminderSettings,
  ...records
}: WalletOverrides = {}): Wallet {
  const emptyWallet = createEmptyWallet('DE');
  return {
    ...emptyWallet,
    ...records,
    appSettings: {...emptyWallet.appSettings, ...appSettings},
    reminderSettings: {...emptyWallet.reminderSettings, ...reminderSettings},
  };
}

/** Returns the value that the app would have stored for this wallet. */
export function serializeWallet(overrides: WalletOverrides): string {
  return JSON.stringify({
    ...buildWallet(overrides),
    _persist: {version: STORAGE_VERSION, rehydrated: true},
  });
}
