import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {NotificationPermission} from '../../services/NotificationService';

interface ReminderStatus {
  permission: NotificationPermission;
  /** Whether the user has done something since launch that needs the permission. */
  wasPermissionRequested: boolean;
  hasSchedulingFailed: boolean;
}

const initialState: ReminderStatus = {
  permission: 'granted',
  wasPermissionRequested: false,
  hasSchedulingFailed: false,
};

export const schedulingRetryRequested = createAction(
  'reminderStatus/schedulingRetryRequested',
);

/** What the OS last reported. It is not persisted. */
export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    permissionChecked(
      status,
      {payload: permission}: PayloadAction<NotificationPermission>,
    ) {
      status.permission = permission;
    },
    permissionAnswered(
      status,
      {payload: permission}: PayloadAction<NotificationPermission>,
    ) {
      status.permission = permission;
      status.wasPermissionRequested = true;
    },
    schedulingFailed(status) {
      status.hasSchedulingFailed = true;
    },
    schedulingSucceeded(status) {
      status.hasSchedulingFailed = false;
    },
  },
});

export const {
  permissionChecked,
  permissionAnswered,
  schedulingFailed,
  schedulingSucceeded,
} = reminderStatusSlice.actions;
