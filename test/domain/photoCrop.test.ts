import {clampCrop, getStoredPhotoSize} from '../../src/domain/photoCrop';

const IMAGE_SIZE = {width: 300, height: 400};
const OVERSIZED_CROP = {x: -0.7, y: 10.4, width: 500, height: 500};

it('rounds a crop to whole pixels inside the image', () => {
  expect(clampCrop(OVERSIZED_CROP, IMAGE_SIZE, 0)).toEqual({
    x: 0,
    y: 10,
    width: 300,
    height: 390,
  });
});

it('clamps to the swapped sides of a rotated image', () => {
  expect(clampCrop(OVERSIZED_CROP, IMAGE_SIZE, 270)).toEqual({
    x: 0,
    y: 10,
    width: 400,
    height: 290,
  });
});

it('reduces the long side to 2,000 pixels', () => {
  expect(getStoredPhotoSize({width: 3000, height: 4000})).toEqual({
    width: 1500,
    height: 2000,
  });
});

it('never enlarges a photo', () => {
  expect(getStoredPhotoSize(IMAGE_SIZE)).toEqual(IMAGE_SIZE);
});
