import {createAction, createSlice} from '@reduxjs/toolkit';

export const writeRetryRequested = createAction(
  'storageStatus/writeRetryRequested',
);

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {hasUnsavedChanges: false},
  reducers: {
    writeFailed(status) {
      status.hasUnsavedChanges = true;
    },
    writeSucceeded(status) {
      status.hasUnsavedChanges = false;
    },
  },
});

export const {writeFailed, writeSucceeded} = storageStatusSlice.actions;
