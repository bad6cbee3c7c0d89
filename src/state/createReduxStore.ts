import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';

import type {Services} from '../services/Services';
import type {Wallet} from '../types/wallet';
import {appLaunched} from './appActions';
import {startFeatureListeners} from './featureListeners';
import {createWalletWriter} from './persistence/createWalletWriter';
import {createPersistConfig} from './persistence/persistConfig';
import {startPersistenceListeners} from './persistence/persistenceListeners';
import {writeFailed, writeSucceeded} from './persistence/storageStatusSlice';
import {rootReducer, type RootState} from './rootReducer';
import type {AppDispatch} from './types';

export type ReduxStore = Store<RootState> & {dispatch: AppDispatch};

/**
 * Creates the Redux store around a `wallet` that has loaded successfully. Nothing else writes to
 * storage, so a failed load can never overwrite what is stored.
 */
export async function createReduxStore(
  services: Services,
  wallet: Wallet,
): Promise<ReduxStore> {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  const writer = createWalletWriter(services, isWritten => {
    reduxStore.dispatch(isWritten ? writeSucceeded() : writeFailed());
  });
  const reduxStore = configureStore({
    reducer: persistReducer(createPersistConfig(wallet, writer), rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks walk every receipt on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  await new Promise<void>(resolve => {
    const persistor = persistStore(reduxStore, null, resolve);
    startPersistenceListeners(listeners.startListening, persistor, writer);
  });
  startFeatureListeners(listeners.startListening);
  reduxStore.dispatch(appLaunched());
  return reduxStore;
}
