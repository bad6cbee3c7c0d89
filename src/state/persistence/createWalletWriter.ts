import type {Services} from '../../services/Services';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {STORAGE_KEY} from './storedWallet';

export interface WalletWriter {
  writeState(state: object): Promise<void>;
  /** Repeats the last write if it failed. */
  retryWrite(): Promise<void>;
}

/** Writes states in order, and keeps one that failed, because redux-persist never retries. */
export function createWalletWriter(
  {storage}: Services,
  onResult: (isWritten: boolean) => void,
): WalletWriter {
  const enqueueTask = createSerialQueue();
  let unwrittenState: object | null = null;

  async function writeUnwrittenState(): Promise<void> {
    const state = unwrittenState;
    if (state === null) {
      return;
    }
    unwrittenState = null;
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(state));
      onResult(true);
    } catch {
      unwrittenState ??= state;
      onResult(false);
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
