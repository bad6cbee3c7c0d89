import {createEmptyWallet} from '../../domain/wallet';
import type {Services} from '../../services/Services';
import type {Wallet} from '../../types/wallet';
import {
  readWalletCopy,
  type CopyFault,
  type WalletCopy,
} from './readWalletCopy';
import {createRestoreOffer, type RestoreOffer} from './restoreOffer';
import {STORAGE_KEY} from './storedWallet';

export interface LoadFailure {
  status: 'failed';
  storageFault: CopyFault;
  /** Null if the snapshot is valid. */
  snapshotFault: CopyFault | null;
  restoreOffer: RestoreOffer | null;
  /** A JSON document with both copies exactly as they were read, or null if neither was. */
  rawData: string | null;
}

type LoadResult = {status: 'loaded'; wallet: Wallet} | LoadFailure;

function serializeRawData(
  storedState: string | null,
  snapshot: string | null,
): string | null {
  return storedState === null && snapshot === null
    ? null
    : JSON.stringify({storedState, snapshot});
}

async function readFiles({
  snapshot,
  photoFiles,
}: Services): Promise<{snapshotCopy: WalletCopy; photoRefs: string[]}> {
  try {
    return {
      photoRefs: await photoFiles.listPhotoRefs(),
      snapshotCopy: await readWalletCopy(() => snapshot.readSnapshot()),
    };
  } catch {
    // Without the list of photos, a restore could delete some that the snapshot does not know.
    return {photoRefs: [], snapshotCopy: {status: 'unreadable', text: null}};
  }
}

/** Returns a function that loads the wallet, never writes, and can be called again after a failure. */
export function createWalletLoader(
  services: Services,
): () => Promise<LoadResult> {
  const {storage, locale} = services;
  let hasReadFailed = false;

  return async () => {
    const storedCopy = await readWalletCopy(() => storage.getItem(STORAGE_KEY));
    if (storedCopy.status === 'valid') {
      return {status: 'loaded', wallet: storedCopy.wallet};
    }
    // AsyncStorage on iOS returns null on the retry after a failed read.
    const storageFault =
      storedCopy.status === 'missing' && hasReadFailed
        ? 'unreadable'
        : storedCopy.status;
    hasReadFailed = storageFault !== 'missing';

    const {snapshotCopy, photoRefs} = await readFiles(services);
    const emptyWallet = createEmptyWallet(locale.getRegionCode());
    // Both platforms answer a damaged database with an empty one, so only the files can tell.
    const isFreshInstall =
      storageFault === 'missing' &&
      snapshotCopy.status === 'missing' &&
      photoRefs.length === 0;
    if (isFreshInstall) {
      return {status: 'loaded', wallet: emptyWallet};
    }

    return {
      status: 'failed',
      storageFault,
      snapshotFault:
        snapshotCopy.status === 'valid' ? null : snapshotCopy.status,
      restoreOffer: createRestoreOffer(snapshotCopy, photoRefs, emptyWallet),
      rawData: serializeRawData(storedCopy.text, snapshotCopy.text),
    };
  };
}
