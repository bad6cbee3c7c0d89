/** The directory of receipt photos. A `photoRef` is a file name in it. */
export interface PhotoFileService {
  getPhotoUri(photoRef: string): string;
  listPhotoRefs(): Promise<string[]>;
  /** Moves the temporary file at `sourceUri` into the directory. */
  savePhoto(photoRef: string, sourceUri: string): Promise<void>;
  /** Resolves with null if the file is missing. */
  readPhotoBase64(photoRef: string): Promise<string | null>;
  writePhotoBase64(photoRef: string, base64: string): Promise<void>;
  /** Idempotent. */
  deletePhoto(photoRef: string): Promise<void>;
  /** Deletes what the camera, the pickers, the image editor and exports left in the caches. */
  deleteTemporaryFiles(): Promise<void>;
}
