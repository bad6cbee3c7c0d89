import type {PersistConfig} from 'redux-persist';

import {walletSchema} from '../../domain/recordSchemas';
import type {Wallet} from '../../types/wallet';
import type {RootState} from '../rootReducer';
import type {WalletWriter} from './createWalletWriter';
import {STORAGE_KEY, STORAGE_VERSION} from './storedWallet';

export const PERSISTED_SLICES = walletSchema.keyof().options;

/**
 * After a slow, failed or corrupt read, redux-persist writes the initial state over the stored one.
 * It therefore never reads the engine: it rehydrates from `wallet`, which is already validated.
 */
export function createPersistConfig(
  wallet: Wallet,
  writer: WalletWriter,
): PersistConfig<RootState> & {deserialize: false} {
  return {
    key: STORAGE_KEY,
    version: STORAGE_VERSION,
    whitelist: PERSISTED_SLICES,
    timeout: 0,
    // The default encodes each slice as a JSON string inside JSON, which is larger and slower.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => wallet,
      setItem: (_key, state) => writer.writeState(state),
      removeItem: () =>
        Promise.reject(
          new Error(
            'purge() would write deleted records back; dispatch walletReplaced instead',
          ),
        ),
    },
  };
}
