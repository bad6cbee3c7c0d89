import type {Rectangle, Size} from '../types/geometry';

// Text recognition needs less, but the thin bars of a long barcode need this much.
const MAX_PHOTO_SIDE_PIXELS = 2000;

function clampToInteger(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max);
}

export function rotateSize(
  {width, height}: Size,
  rotationDegrees: number,
): Size {
  return rotationDegrees % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}

/** Rounds `crop` to whole pixels inside the rotated image. The native editor rejects anything else. */
export function clampCrop(
  crop: Rectangle,
  imageSize: Size,
  rotationDegrees: number,
): Rectangle {
  const {width: imageWidth, height: imageHeight} = rotateSize(
    imageSize,
    rotationDegrees,
  );
  const x = clampToInteger(crop.x, 0, imageWidth - 1);
  const y = clampToInteger(crop.y, 0, imageHeight - 1);
  return {
    x,
    y,
    width: clampToInteger(crop.width, 1, imageWidth - x),
    height: clampToInteger(crop.height, 1, imageHeight - y),
  };
}

/** Returns the largest whole-number size with the proportions of `size` that fits into `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return {
    width: Math.round(size.width * scale),
    height: Math.round(size.height * scale),
  };
}

/** Returns the size at which a cropped photo is stored and uploaded. It is never enlarged. */
export function getStoredPhotoSize(cropSize: Size): Size {
  const maxSide = Math.min(
    MAX_PHOTO_SIDE_PIXELS,
    Math.max(cropSize.width, cropSize.height),
  );
  return fitSize(cropSize, {width: maxSide, height: maxSide});
}
