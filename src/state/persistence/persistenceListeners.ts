import {isAnyOf} from '@reduxjs/toolkit';
import type {Persistor} from 'redux-persist';

import {appActivated, appDeactivated} from '../appActions';
import type {StartListening} from '../types';
import type {WalletWriter} from './createWalletWriter';
import {PERSISTED_SLICES} from './persistConfig';
import {writeRetryRequested} from './storageStatusSlice';

export function startPersistenceListeners(
  startListening: StartListening,
  persistor: Persistor,
  writer: WalletWriter,
): void {
  // redux-persist defers a write to a timer, which does not fire once the app is suspended.
  startListening({
    predicate: (_action, state, previousState) =>
      PERSISTED_SLICES.some(key => state[key] !== previousState[key]),
    effect: () => persistor.flush(),
  });

  startListening({
    matcher: isAnyOf(writeRetryRequested, appActivated, appDeactivated),
    effect: () => writer.retryWrite(),
  });
}
