import type {Wallet} from '../../types/wallet';
import {NewerVersionError} from './NewerVersionError';
import {parseStoredWallet} from './storedWallet';

export type CopyFault = 'missing' | 'unreadable' | 'corrupt' | 'newerVersion';

/** The content of storage or of the snapshot, which share one format. */
export type WalletCopy =
  | {status: 'valid'; text: string; wallet: Wallet}
  | {status: CopyFault; text: string | null};

/** Never rejects: a failure of `readText` or of parsing becomes the copy's status. */
export async function readWalletCopy(
  readText: () => Promise<string | null>,
): Promise<WalletCopy> {
  let text: string | null;
  try {
    text = await readText();
  } catch {
    return {status: 'unreadable', text: null};
  }
  if (text === null) {
    return {status: 'missing', text};
  }
  try {
    return {status: 'valid', text, wallet: parseStoredWallet(text)};
  } catch (error) {
    const isNewer = error instanceof NewerVersionError;
    return {status: isNewer ? 'newerVersion' : 'corrupt', text};
  }
}
