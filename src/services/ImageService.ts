import type {Rectangle, Size} from '../types/geometry';

/** A temporary image file and its size in pixels. */
export interface ImageFile extends Size {
  uri: string;
}

/** Applied in the order of the fields. */
export interface ImageEdit {
  /** Clockwise, a multiple of 90. */
  rotationDegrees: number;
  /** Whole pixels that lie inside the rotated image. */
  crop: Rectangle;
  outputSize: Size;
}

export interface ImageService {
  /** Opens the photo library. Resolves with a temporary file's URI, or null if the user cancels. */
  pickImage(): Promise<string | null>;
  /** Re-encodes `uri` as an upright JPEG without metadata. */
  normalizeImage(uri: string): Promise<ImageFile>;
  /** Resolves with the URI of a temporary JPEG without metadata. */
  editImage(uri: string, edit: ImageEdit): Promise<string>;
}
