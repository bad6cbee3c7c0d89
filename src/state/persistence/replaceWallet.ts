import {addListener, isAnyOf} from '@reduxjs/toolkit';

import type {Wallet} from '../../types/wallet';
import {walletReplaced} from '../appActions';
import type {AppThunk} from '../types';
import {writeFailed, writeSucceeded} from './storageStatusSlice';

/** Replaces the wallet in one write, and resolves with whether that write succeeded. */
export function replaceWallet(wallet: Wallet): AppThunk<Promise<boolean>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addListener({
          matcher: isAnyOf(writeSucceeded, writeFailed),
          effect: (action, {unsubscribe}) => {
            unsubscribe();
            resolve(writeSucceeded.match(action));
          },
        }),
      );
      // redux-persist writes only if the identity of a slice changes.
      dispatch(walletReplaced({...wallet, receipts: [...wallet.receipts]}));
    });
}
