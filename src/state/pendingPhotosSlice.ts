import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PendingPhoto} from '../types/receipt';
import {receiptSaved} from './receiptsSlice';

export const pendingPhotosSlice = createSlice({
  name: 'pendingPhotos',
  initialState: [] as PendingPhoto[],
  reducers: {
    pendingPhotoSaved(
      pendingPhotos,
      {payload: pendingPhoto}: PayloadAction<PendingPhoto>,
    ) {
      return [
        ...pendingPhotos.filter(({id}) => id !== pendingPhoto.id),
        pendingPhoto,
      ];
    },
    pendingPhotoDeleted(
      pendingPhotos,
      {payload: pendingPhotoId}: PayloadAction<string>,
    ) {
      return pendingPhotos.filter(({id}) => id !== pendingPhotoId);
    },
  },
  extraReducers: builder => {
    // A pending photo becomes the receipt with the same id, in one write.
    builder.addCase(receiptSaved, (pendingPhotos, {payload: receipt}) =>
      pendingPhotos.filter(({id}) => id !== receipt.id),
    );
  },
});

export const {pendingPhotoSaved, pendingPhotoDeleted} =
  pendingPhotosSlice.actions;
