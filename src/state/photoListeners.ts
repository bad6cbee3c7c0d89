import {createAction} from '@reduxjs/toolkit';

import {appLaunched} from './appActions';
import {writeSucceeded} from './persistence/storageStatusSlice';
import {deleteUnreferencedPhotos} from './photoThunks';
import {selectPhotoRefs} from './selectors';
import type {StartListening} from './types';

/** A form no longer shows the photo with this `photoRef`, whether or not it was saved. */
export const draftPhotoReleased = createAction<string>('photos/draftReleased');
/** The camera closed, so the uncropped originals are no longer needed. */
export const photoCaptureClosed = createAction('photos/captureClosed');

/** Deletes each photo file once nothing refers to it. */
export function startPhotoListeners(startListening: StartListening): void {
  let storedPhotoRefs: ReadonlySet<string> = new Set();

  // A crash can leave a photo behind whose form was never saved.
  startListening({
    actionCreator: appLaunched,
    effect: async (_action, {dispatch, getState, extra: {photoFiles}}) => {
      storedPhotoRefs = selectPhotoRefs(getState());
      await dispatch(
        deleteUnreferencedPhotos(await photoFiles.listPhotoRefs()),
      );
      await photoFiles.deleteTemporaryFiles();
    },
  });

  // Until a write succeeds, the stored wallet still refers to a replaced or deleted photo.
  startListening({
    actionCreator: writeSucceeded,
    effect: async (_action, {dispatch, getState}) => {
      const previousPhotoRefs = storedPhotoRefs;
      storedPhotoRefs = selectPhotoRefs(getState());
      await dispatch(deleteUnreferencedPhotos(previousPhotoRefs));
    },
  });

  startListening({
    actionCreator: draftPhotoReleased,
    effect: async ({payload: photoRef}, {dispatch}) => {
      if (!storedPhotoRefs.has(photoRef)) {
        await dispatch(deleteUnreferencedPhotos([photoRef]));
      }
    },
  });

  startListening({
    actionCreator: photoCaptureClosed,
    effect: (_action, {extra: {photoFiles}}) =>
      photoFiles.deleteTemporaryFiles(),
  });
}
