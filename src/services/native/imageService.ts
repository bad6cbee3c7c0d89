import {
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';
import {launchImageLibrary} from 'react-native-image-picker';

import type {ImageEdit, ImageFile, ImageService} from '../ImageService';

const JPEG_QUALITY = 0.9;

/** Encodes the pixels alone, which drops all metadata, and releases the native bitmaps. */
async function saveJpeg(context: ImageManipulatorContext): Promise<ImageFile> {
  const image = await context.renderAsync().finally(() => context.release());
  const {uri, width, height} = await image
    .saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY})
    .finally(() => image.release());
  return {uri, width, height};
}

export const imageService: ImageService = {
  async pickImage(): Promise<string | null> {
    const {assets, didCancel, errorCode, errorMessage} =
      await launchImageLibrary({mediaType: 'photo'});
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no image, errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    return uri;
  },

  async normalizeImage(uri: string): Promise<ImageFile> {
    // The manipulator applies the EXIF orientation when it loads the file.
    return saveJpeg(ImageManipulator.manipulate(uri));
  },

  async editImage(uri: string, edit: ImageEdit): Promise<string> {
    const {x, y, width, height} = edit.crop;
    const context = ImageManipulator.manipulate(uri)
      .rotate(edit.rotationDegrees)
      .crop({originX: x, originY: y, width, height})
      .resize(edit.outputSize);
    return (await saveJpeg(context)).uri;
  },
};
