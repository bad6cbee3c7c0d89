import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {DEFAULT_APP_SETTINGS} from '../domain/recordSchemas';
import type {AppSettings} from '../types/settings';

export const appSettingsSlice = createSlice({
  name: 'appSettings',
  initialState: DEFAULT_APP_SETTINGS,
  reducers: {
    appSettingsChanged(
      settings,
      {payload: changes}: PayloadAction<Partial<AppSettings>>,
    ) {
      Object.assign(settings, changes);
    },
  },
});

export const {appSettingsChanged} = appSettingsSlice.actions;
