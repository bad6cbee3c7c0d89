import {shallowEqual} from 'react-redux';

import {hasRecords} from '../../domain/wallet';
import type {SnapshotService} from '../../services/SnapshotService';
import type {Wallet} from '../../types/wallet';

/** Returns a function that copies a state to the snapshot once storage holds it. It never rejects. */
export function createSnapshotUpdater(
  snapshot: SnapshotService,
): (storedState: Wallet) => Promise<void> {
  let copiedFields: object | null = null;

  return async storedState => {
    // The Redeem view changes `lastBrightness` twice a visit, which is not worth a second large write.
    const {appSettings, ...slices} = storedState;
    const fields = {...slices, ...appSettings, lastBrightness: null};
    if (shallowEqual(fields, copiedFields)) {
      return;
    }
    try {
      if (hasRecords(storedState)) {
        const savedAt = new Date().toISOString();
        await snapshot.writeSnapshot(JSON.stringify({...storedState, savedAt}));
      } else {
        await snapshot.deleteSnapshot();
      }
      copiedFields = fields;
    } catch {
      // The change itself is stored. The next write or launch tries again, and until then
      // `savedAt` shows the snapshot's age.
      copiedFields = null;
    }
  };
}
