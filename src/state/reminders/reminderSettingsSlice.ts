import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {DEFAULT_REMINDER_SETTINGS} from '../../domain/recordSchemas';
import type {ReminderSettings} from '../../types/settings';

export const reminderSettingsSlice = createSlice({
  name: 'reminderSettings',
  initialState: DEFAULT_REMINDER_SETTINGS,
  reducers: {
    reminderSettingsChanged(
      settings,
      {payload: changes}: PayloadAction<Partial<ReminderSettings>>,
    ) {
      Object.assign(settings, changes);
    },
  },
});

export const {reminderSettingsChanged} = reminderSettingsSlice.actions;
