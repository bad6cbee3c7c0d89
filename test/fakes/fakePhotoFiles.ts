/** The start-of-image and JFIF markers of a JPEG. */
export const JPEG_BASE64 = '/9j/4AAQSkZJRgAB';

export function createFakePhotoFiles() {
  const base64ByPhotoRef = new Map<string, string>();
  return {
    base64ByPhotoRef,
    getPhotoUri: photoRef => `file:///photos/${photoRef}`,
    listPhotoRefs: async () => [...base64ByPhotoRef.keys()],
    async savePhoto(photoRef) {
      base64ByPhotoRef.set(photoRef, JPEG_BASE64);
    },
    readPhotoBase64: async photoRef => base64ByPhotoRef.get(photoRef) ?? null,
    async writePhotoBase64(photoRef, base64) {
      base64ByPhotoRef.set(photoRef, base64);
    },
    async deletePhoto(photoRef) {
      base64ByPhotoRef.delete(photoRef);
    },
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}
