import uuid from 'react-native-uuid';

import {exceedsStorageLimit} from '../domain/wallet';
import type {ImageEdit} from '../services/ImageService';
import {pendingPhotoSaved} from './pendingPhotosSlice';
import {selectPhotoRefs} from './selectors';
import type {AppThunk} from './types';

/** Applies `edit`, stores the result on the device, and resolves with its `photoRef`. */
export function saveEditedPhoto(
  imageUri: string,
  edit: ImageEdit,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, {images, photoFiles}) => {
    const photoRef = `${uuid.v4()}.jpg`;
    await photoFiles.savePhoto(
      photoRef,
      await images.editImage(imageUri, edit),
    );
    return photoRef;
  };
}

/** Keeps a photo for later recognition. Returns false if the wallet would exceed its storage limit. */
export function savePendingPhoto(
  photoRef: string,
  pendingPhotoId: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const createdAt =
      state.pendingPhotos.find(({id}) => id === pendingPhotoId)?.createdAt ??
      new Date().toISOString();
    const pendingPhoto = {id: pendingPhotoId, photoRef, createdAt};
    if (
      exceedsStorageLimit({
        ...state,
        pendingPhotos: [...state.pendingPhotos, pendingPhoto],
      })
    ) {
      return false;
    }
    dispatch(pendingPhotoSaved(pendingPhoto));
    return true;
  };
}

/** Deletes those of `photoRefs` that no receipt and no pending photo refers to. */
export function deleteUnreferencedPhotos(
  photoRefs: Iterable<string>,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {photoFiles}) => {
    const referencedRefs = selectPhotoRefs(getState());
    const unreferencedRefs = [...photoRefs].filter(
      photoRef => !referencedRefs.has(photoRef),
    );
    await Promise.all(
      unreferencedRefs.map(photoRef => photoFiles.deletePhoto(photoRef)),
    );
  };
}
