import {z} from 'zod';

import {walletSchema} from '../../domain/recordSchemas';
import type {StorageService} from '../../services/StorageService';
import type {Wallet} from '../../types/wallet';
import {NewerVersionError} from './NewerVersionError';

export const STORAGE_KEY = 'bonparat:wallet';
export const STORAGE_VERSION = 1;

const versionSchema = z.object({_persist: z.object({version: z.int()})});

/** Throws unless `serializedState` is a complete wallet of a version that this release knows. */
export function parseStoredWallet(serializedState: string): Wallet {
  const storedState: unknown = JSON.parse(serializedState);
  const {version} = versionSchema.parse(storedState)._persist;
  if (version !== STORAGE_VERSION) {
    const message = `stored version must be ${STORAGE_VERSION}, received ${version}`;
    throw version > STORAGE_VERSION
      ? new NewerVersionError(message)
      : new RangeError(message);
  }
  return walletSchema.parse(storedState);
}

/** Resolves with null if nothing is stored. Never writes. */
export async function readStoredWallet(
  storage: StorageService,
): Promise<Wallet | null> {
  const serializedState = await storage.getItem(STORAGE_KEY);
  return serializedState === null ? null : parseStoredWallet(serializedState);
}
