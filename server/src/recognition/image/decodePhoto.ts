import sharp from 'sharp';
import {HttpError} from '../../HttpError';
import type {GrayImage} from './GrayImage';

const MAX_MEGAPIXELS = 50;
const MAX_DECODED_SIDE = 2400;
const SIGNATURE_LENGTH = 12;
/** The leading bytes of JPEG, PNG and WebP files, read as Latin-1. */
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// The operation cache would keep photos in memory after the response.
sharp.cache(false);

function throwCorruptImageError(): never {
  throw new HttpError(400, 'image_corrupt', 'photo is truncated or corrupt');
}

/** Checks format and size from the header alone, or throws a 4xx `HttpError`. */
export async function validatePhotoHeader(photo: Buffer): Promise<void> {
  // Checked here so that uploads never reach sharp's other parsers, such as SVG.
  if (!SIGNATURE_PATTERN.test(photo.toString('latin1', 0, SIGNATURE_LENGTH))) {
    throw new HttpError(
      415,
      'unsupported_image',
      'photo must be a JPEG, PNG or WebP image',
    );
  }
  const {width, height} = await sharp(photo, {limitInputPixels: false})
    .metadata()
    .catch(throwCorruptImageError);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new HttpError(
      413,
      'too_many_pixels',
      `photo must have at most ${MAX_MEGAPIXELS} megapixels, received ${width} x ${height}`,
    );
  }
}

/** Decodes `photo` in its EXIF orientation, or throws a 400 `HttpError`. */
export async function decodePhoto(photo: Buffer): Promise<GrayImage> {
  const {data, info} = await sharp(photo, {autoOrient: true, failOn: 'error'})
    .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .toColourspace('srgb')
    // Green approximates luminance in a third of the time that greyscale() takes.
    .extractChannel('green')
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(throwCorruptImageError);
  return {data, width: info.width, height: info.height};
}
