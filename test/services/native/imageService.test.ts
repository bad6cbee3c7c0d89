import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibrary} from 'react-native-image-picker';

import {imageService} from '../../../src/services/native/imageService';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const SAVED_IMAGE = {uri: 'file:///cache/saved.jpg', width: 30, height: 40};

function mockManipulator() {
  const steps = [];
  const image = {
    saveAsync: jest.fn(async () => SAVED_IMAGE),
    release: jest.fn(),
  };
  const context = {renderAsync: jest.fn(async () => image), release: jest.fn()};
  for (const name of ['rotate', 'crop', 'resize']) {
    context[name] = argument => {
      steps.push([name, argument]);
      return context;
    };
  }
  ImageManipulator.manipulate.mockReturnValue(context);
  return {context, image, steps};
}

describe('pickImage', () => {
  it('resolves with the URI of the image', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///a.heic'}]});

    expect(await imageService.pickImage()).toBe('file:///a.heic');
  });

  it('resolves with null if the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await imageService.pickImage()).toBeNull();
  });

  it('rejects if the library resolves with an error', async () => {
    launchImageLibrary.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    });

    await expect(imageService.pickImage()).rejects.toThrow(
      'Unsupported file type',
    );
  });
});

it('re-encodes an unedited image as JPEG', async () => {
  const {image} = mockManipulator();

  expect(await imageService.normalizeImage('file:///a.heic')).toEqual(
    SAVED_IMAGE,
  );
  expect(image.saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({format: 'jpeg'}),
  );
});

it('rotates, then crops, then resizes', async () => {
  const {steps} = mockManipulator();

  const uri = await imageService.editImage('file:///a.jpg', {
    rotationDegrees: 90,
    crop: {x: 1, y: 2, width: 300, height: 400},
    outputSize: {width: 30, height: 40},
  });

  expect(uri).toBe(SAVED_IMAGE.uri);
  expect(steps).toEqual([
    ['rotate', 90],
    ['crop', {originX: 1, originY: 2, width: 300, height: 400}],
    ['resize', {width: 30, height: 40}],
  ]);
});

it('releases the native bitmaps even if saving fails', async () => {
  const {context, image} = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageService.normalizeImage('file:///a.jpg')).rejects.toThrow(
    'ENOSPC',
  );

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});
