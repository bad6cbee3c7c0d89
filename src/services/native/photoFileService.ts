import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type {PhotoFileService} from '../PhotoFileService';
import {deleteIfExists} from './deleteIfExists';
import {convertPathToUri, convertUriToPath} from './fileUri';

// Android's backup rules in android/app/src/main/res/xml name this directory.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const IMAGE_MANIPULATOR_DIRECTORY = `${CachesDirectoryPath}/ImageManipulator`;

function getPhotoPath(photoRef: string): string {
  return `${PHOTO_DIRECTORY}/${photoRef}`;
}

export const photoFileService: PhotoFileService = {
  getPhotoUri(photoRef: string): string {
    return convertPathToUri(getPhotoPath(photoRef));
  },

  async listPhotoRefs(): Promise<string[]> {
    return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
  },

  async savePhoto(photoRef: string, sourceUri: string): Promise<void> {
    await mkdir(PHOTO_DIRECTORY);
    await moveFile(convertUriToPath(sourceUri), getPhotoPath(photoRef));
  },

  async readPhotoBase64(photoRef: string): Promise<string | null> {
    const path = getPhotoPath(photoRef);
    return (await exists(path)) ? readFile(path, 'base64') : null;
  },

  async writePhotoBase64(photoRef: string, base64: string): Promise<void> {
    await mkdir(PHOTO_DIRECTORY);
    await writeFile(getPhotoPath(photoRef), base64, 'base64');
  },

  deletePhoto(photoRef: string): Promise<void> {
    return deleteIfExists(getPhotoPath(photoRef));
  },

  async deleteTemporaryFiles(): Promise<void> {
    await deleteIfExists(IMAGE_MANIPULATOR_DIRECTORY);
    // The system keeps files here too. One that it protects must not stop the others from being deleted.
    const names = await readdir(TemporaryDirectoryPath);
    await Promise.allSettled(
      names.map(name => deleteIfExists(`${TemporaryDirectoryPath}/${name}`)),
    );
  },
};
