import {combineSlices, type UnknownAction} from '@reduxjs/toolkit';

import {walletReplaced} from './appActions';
import {appSettingsSlice} from './appSettingsSlice';
import {pendingPhotosSlice} from './pendingPhotosSlice';
import {storageStatusSlice} from './persistence/storageStatusSlice';
import {receiptsSlice} from './receiptsSlice';
import {reminderSettingsSlice} from './reminders/reminderSettingsSlice';
import {reminderStatusSlice} from './reminders/reminderStatusSlice';
import {storesSlice} from './storesSlice';

const reduceSlices = combineSlices(
  receiptsSlice,
  storesSlice,
  pendingPhotosSlice,
  reminderSettingsSlice,
  appSettingsSlice,
  storageStatusSlice,
  reminderStatusSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const nextState = reduceSlices(state, action);
  return walletReplaced.match(action)
    ? {...nextState, ...action.payload}
    : nextState;
}
