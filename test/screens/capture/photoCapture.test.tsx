import {screen} from '@testing-library/react-native';

import {pressButton} from '../../support/interactions';
import {capturePhoto} from '../../support/receiptFlows';
import {renderApp} from '../../support/renderApp';

async function renderPhotoCamera() {
  const services = await renderApp();
  await pressButton('Photo');
  return services;
}

it('says on the crop screen that the photo is sent and not kept', async () => {
  await renderPhotoCamera();

  await pressButton('Take photo');

  expect(
    screen.getByText(/sent to our server for reading and is not kept/),
  ).toBeOnTheScreen();
});

it('re-encodes a photo from the library', async () => {
  const {images} = await renderPhotoCamera();

  await pressButton('Choose from library');

  expect(images.normalizeImage).toHaveBeenCalledWith(
    'file:///cache/picked.heic',
  );
});

it('stays on the camera when the library is cancelled', async () => {
  const {images} = await renderPhotoCamera();
  images.pickImage.mockResolvedValue(null);

  await pressButton('Choose from library');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
});

it('says so when a photo cannot be opened', async () => {
  const {images} = await renderPhotoCamera();
  images.normalizeImage.mockRejectedValue(new Error('unsupported format'));

  await pressButton('Choose from library');

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it('passes the rotation to the image editor', async () => {
  const {images} = await renderPhotoCamera();
  await pressButton('Take photo');

  await pressButton('Rotate');
  await pressButton('Use photo');

  expect(images.editImage.mock.lastCall[1].rotationDegrees).toBe(90);
});

it('uploads the file that it has saved', async () => {
  const {photoFiles, recognition} = await renderPhotoCamera();

  await capturePhoto();

  const [photoRef] = await photoFiles.listPhotoRefs();
  expect(recognition.recognizePhoto.mock.lastCall[0]).toBe(
    photoFiles.getPhotoUri(photoRef),
  );
});

it('stays on the crop screen with a message when the photo cannot be saved', async () => {
  const {photoFiles} = await renderPhotoCamera();
  jest.spyOn(photoFiles, 'savePhoto').mockRejectedValue(new Error('ENOSPC'));

  await capturePhoto();

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Use photo'})).toBeEnabled();
});

it('deletes the uncropped original once the camera closes', async () => {
  const {photoFiles} = await renderPhotoCamera();
  photoFiles.deleteTemporaryFiles.mockClear();

  await capturePhoto();

  expect(photoFiles.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
