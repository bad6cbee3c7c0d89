import type {PhotoFileService} from '../../src/services/PhotoFileService';
import type {PreviewDisk} from './previewDisk';

export const PHOTO_DIRECTORY = '/photos/';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

/** Keeps each photo as a data URI. */
export function createPhotoFileStandIn(disk: PreviewDisk): PhotoFileService {
  const readDataUri = (photoRef: string): string | undefined =>
    disk.entries.get(PHOTO_DIRECTORY + photoRef);

  return {
    getPhotoUri: photoRef => readDataUri(photoRef) ?? DATA_URI_PREFIX,
    listPhotoRefs: async () =>
      [...disk.entries.keys()]
        .filter(path => path.startsWith(PHOTO_DIRECTORY))
        .map(path => path.slice(PHOTO_DIRECTORY.length)),
    savePhoto: (photoRef, dataUri) =>
      disk.writeEntry(PHOTO_DIRECTORY + photoRef, dataUri),
    readPhotoBase64: async photoRef =>
      readDataUri(photoRef)?.slice(DATA_URI_PREFIX.length) ?? null,
    writePhotoBase64: (photoRef, base64) =>
      disk.writeEntry(PHOTO_DIRECTORY + photoRef, DATA_URI_PREFIX + base64),
    deletePhoto: photoRef => disk.deleteEntry(PHOTO_DIRECTORY + photoRef),
    // Temporary images exist only in memory here.
    deleteTemporaryFiles: async () => {},
  };
}
