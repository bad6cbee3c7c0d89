import uuid from 'react-native-uuid';
import {z} from 'zod';

import {timestampSchema} from '../../domain/recordSchemas';
import type {Wallet} from '../../types/wallet';
import {selectPhotoRefs} from '../selectors';
import type {WalletCopy} from './readWalletCopy';

/** What can be brought back without storage. */
export interface RestoreOffer {
  source: 'snapshot' | 'photos';
  wallet: Wallet;
  /** When the snapshot was written. */
  savedAt: string | null;
  /** The photos that the snapshot does not know, which `wallet` holds as pending photos. */
  unreferencedPhotoCount: number;
}

const savedAtSchema = z.object({savedAt: timestampSchema});

// The launch deletes each photo that nothing refers to, and it can be all that is left of a receipt.
function addUnreferencedPhotos(
  wallet: Wallet,
  photoRefs: string[],
): Pick<RestoreOffer, 'wallet' | 'unreferencedPhotoCount'> {
  const referencedRefs = selectPhotoRefs(wallet);
  const createdAt = new Date().toISOString();
  const addedPhotos = photoRefs
    .filter(photoRef => !referencedRefs.has(photoRef))
    .map(photoRef => ({id: uuid.v4(), photoRef, createdAt}));
  return {
    wallet: {
      ...wallet,
      pendingPhotos: [...wallet.pendingPhotos, ...addedPhotos],
    },
    unreferencedPhotoCount: addedPhotos.length,
  };
}

export function createRestoreOffer(
  snapshot: WalletCopy,
  photoRefs: string[],
  emptyWallet: Wallet,
): RestoreOffer | null {
  if (snapshot.status === 'valid') {
    const {data} = savedAtSchema.safeParse(JSON.parse(snapshot.text));
    return {
      source: 'snapshot',
      savedAt: data?.savedAt ?? null,
      ...addUnreferencedPhotos(snapshot.wallet, photoRefs),
    };
  }
  // Restoring overwrites the snapshot, which a retry or an update may still be able to read.
  const isSnapshotLost =
    snapshot.status === 'missing' || snapshot.status === 'corrupt';
  if (!isSnapshotLost || photoRefs.length === 0) {
    return null;
  }
  return {
    source: 'photos',
    savedAt: null,
    ...addUnreferencedPhotos(emptyWallet, photoRefs),
  };
}
