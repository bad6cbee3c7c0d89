import {createEmptyWallet} from '../../domain/wallet';
import {replaceWallet} from '../persistence/replaceWallet';
import {deleteUnreferencedPhotos} from '../photoThunks';
import type {AppThunk} from '../types';

/** Resolves with whether everything was deleted. The reminder listeners cancel the triggers. */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {locale, photoFiles, snapshot}) => {
    const isStored = await dispatch(
      replaceWallet(createEmptyWallet(locale.getRegionCode())),
    );
    // After a failed write, storage still holds the records that the photos belong to.
    if (!isStored) {
      return false;
    }
    // The write has started some of these deletions too, but does not report their failures.
    const results = await Promise.allSettled([
      snapshot.deleteSnapshot(),
      photoFiles.deleteTemporaryFiles(),
      photoFiles
        .listPhotoRefs()
        .then(photoRefs => dispatch(deleteUnreferencedPhotos(photoRefs))),
    ]);
    return results.every(({status}) => status === 'fulfilled');
  };
}
