import {createEmptyWallet} from '../../domain/wallet';
import type {Services} from '../../services/Services';
import type {Wallet} from '../../types/wallet';
import {readStoredWallet} from './storedWallet';

type LoadResult = {status: 'loaded'; wallet: Wallet} | {status: 'failed'};

/** Returns a function that loads the wallet, and that can be called again after a failure. */
export function createWalletLoader({
  storage,
  locale,
}: Services): () => Promise<LoadResult> {
  let hasReadFailed = false;

  return async () => {
    try {
      const wallet = await readStoredWallet(storage);
      // AsyncStorage on iOS returns null on the retry after a failed read.
      if (wallet === null && hasReadFailed) {
        return {status: 'failed'};
      }
      return {
        status: 'loaded',
        wallet: wallet ?? createEmptyWallet(locale.getRegionCode()),
      };
    } catch {
      hasReadFailed = true;
      return {status: 'failed'};
    }
  };
}
