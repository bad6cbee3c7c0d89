import {readFile, unlink, writeFile} from '@dr.pogodin/react-native-fs';

import {photoFileService} from '../../../src/services/native/photoFileService';
import {fakeFileSystem} from './fakeFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./fakeFileSystem').fakeFileSystem.module,
);

const {files} = fakeFileSystem;

beforeEach(fakeFileSystem.reset);

const PHOTO_PATH = '/My App/Documents/photos/a.jpg';

it('resolves a file name against the current Documents directory', () => {
  expect(photoFileService.getPhotoUri('a.jpg')).toBe(
    'file:///My%20App/Documents/photos/a.jpg',
  );
});

it('moves a photo from a percent-encoded cache URI to Documents', async () => {
  files.set('/My App/Caches/edited.jpg', 'jpeg');

  await photoFileService.savePhoto(
    'a.jpg',
    'file:///My%20App/Caches/edited.jpg',
  );

  expect([...files]).toEqual([[PHOTO_PATH, 'jpeg']]);
});

it('lists the file names of the photos', async () => {
  files.set(PHOTO_PATH, 'jpeg');

  expect(await photoFileService.listPhotoRefs()).toEqual(['a.jpg']);
});

it('lists nothing before the directory exists', async () => {
  expect(await photoFileService.listPhotoRefs()).toEqual([]);
});

it('writes a photo from base64', async () => {
  await photoFileService.writePhotoBase64('a.jpg', '/9j/');

  expect(writeFile).toHaveBeenCalledWith(PHOTO_PATH, '/9j/', 'base64');
});

it('reads a photo as base64', async () => {
  files.set(PHOTO_PATH, '/9j/');

  expect(await photoFileService.readPhotoBase64('a.jpg')).toBe('/9j/');
  expect(readFile).toHaveBeenCalledWith(PHOTO_PATH, 'base64');
});

it('reads a missing photo as null', async () => {
  expect(await photoFileService.readPhotoBase64('a.jpg')).toBeNull();
});

it('deletes idempotently, also in concurrent calls', async () => {
  files.set(PHOTO_PATH, 'jpeg');

  await Promise.all([
    photoFileService.deletePhoto('a.jpg'),
    photoFileService.deletePhoto('a.jpg'),
  ]);

  expect(files.size).toBe(0);
});

it('rejects if a photo cannot be deleted', async () => {
  files.set(PHOTO_PATH, 'jpeg');
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  await expect(photoFileService.deletePhoto('a.jpg')).rejects.toThrow('EPERM');
});

it('deletes temporary files and nothing else', async () => {
  files.set('/My App/Caches/ImageManipulator/edited.jpg', 'jpeg');
  files.set('/My App/tmp/captured.jpg', 'jpeg');
  files.set('/My App/tmp/Inbox/backup.json', '{}');
  files.set(PHOTO_PATH, 'jpeg');

  await photoFileService.deleteTemporaryFiles();

  expect([...files.keys()]).toEqual([PHOTO_PATH]);
});

it('skips a temporary file that the system protects', async () => {
  files.set('/My App/tmp/protected', '');
  files.set('/My App/tmp/captured.jpg', 'jpeg');
  unlink.mockImplementation(async path => {
    if (path.endsWith('protected')) {
      throw new Error('EPERM');
    }
    files.delete(path);
  });

  await photoFileService.deleteTemporaryFiles();

  expect([...files.keys()]).toEqual(['/My App/tmp/protected']);
});
