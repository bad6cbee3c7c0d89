import {
  PHOTO_FIELD_NAME,
  RECOGNITION_TIMEOUT_MS,
  recognitionResultSchema,
} from '@bonparat/contract';

import type {RecognitionService} from '../RecognitionService';
import {requestBackend} from './requestBackend';

/** Turns a photo's URI into the value that the runtime's `FormData` uploads as a file. */
type CreateFilePart = (photoUri: string) => Promise<Blob>;

// React Native streams the file that a {uri, name, type} part names. Only its XMLHttpRequest, which
// axios uses, supports this: importing an Expo module replaces `fetch` with one that rejects the part.
async function createUriFilePart(photoUri: string): Promise<Blob> {
  return {
    uri: photoUri,
    name: 'receipt.jpg',
    type: 'image/jpeg',
  } as unknown as Blob;
}

export function createRecognitionClient(
  baseUrl: string | null,
  createFilePart: CreateFilePart = createUriFilePart,
): RecognitionService {
  return {
    async recognizePhoto(photoUri, signal) {
      const formData = new FormData();
      formData.append(PHOTO_FIELD_NAME, await createFilePart(photoUri));
      return requestBackend(
        baseUrl,
        {
          method: 'POST',
          url: '/recognize',
          data: formData,
          // Outside a browser, axios would otherwise label the body as URL-encoded.
          headers: {'Content-Type': 'multipart/form-data'},
          timeout: RECOGNITION_TIMEOUT_MS,
          signal,
        },
        recognitionResultSchema,
      );
    },
  };
}
