import type {Services} from '../../services/Services';
import type {Wallet} from '../../types/wallet';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createSnapshotUpdater} from './createSnapshotUpdater';
import {STORAGE_KEY} from './storedWallet';

export interface WalletWriter {
  writeState(state: Wallet): Promise<void>;
  /** Repeats the last write if it failed. */
  retryWrite(): Promise<void>;
}

/**
 * Writes states in order, first to storage and then to the snapshot. Keeps a state that failed,
 * because redux-persist never retries. `onResult` reports only on the latest state.
 */
export function createWalletWriter(
  {storage, snapshot}: Services,
  onResult: (isWritten: boolean) => void,
): WalletWriter {
  const enqueueTask = createSerialQueue();
  const updateSnapshot = createSnapshotUpdater(snapshot);
  let unwrittenState: Wallet | null = null;

  async function writeCopies(state: Wallet): Promise<boolean> {
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(state));
    } catch {
      return false;
    }
    await updateSnapshot(state);
    return true;
  }

  async function writeUnwrittenState(): Promise<void> {
    const state = unwrittenState;
    if (state === null) {
      return;
    }
    const isWritten = await writeCopies(state);
    // Listeners delete photos on success, which is safe only if no later change is still unwritten.
    if (unwrittenState === state) {
      unwrittenState = isWritten ? null : state;
      onResult(isWritten);
    }
  }

  return {
    writeState(state) {
      // redux-persist mutates the object that it passes.
      unwrittenState = {...state};
      return enqueueTask(writeUnwrittenState);
    },
    retryWrite: () => enqueueTask(writeUnwrittenState),
  };
}
