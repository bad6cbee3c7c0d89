import {
  RECOGNITION_TIMEOUT_MS,
  type RecognitionResult,
} from '@bonparat/contract';

import type {Services} from '../../services/Services';

type RecognitionResponse = RecognitionResult | 'offline' | 'failed';

async function uploadPhoto(
  {network, recognition, photoFiles}: Services,
  photoRef: string,
  signal: AbortSignal,
): Promise<RecognitionResponse> {
  if (!(await network.isOnline())) {
    return 'offline';
  }
  const result = await recognition.recognizePhoto(
    photoFiles.getPhotoUri(photoRef),
    signal,
  );
  const {amountCents, issuedAt, storeName, itemCount, code} = result;
  const isEmpty = [amountCents, issuedAt, storeName, itemCount, code].every(
    value => value === null,
  );
  return isEmpty ? 'failed' : result;
}

/** Never rejects, and settles within the timeout, which also covers the connectivity check. */
export function requestRecognition(
  services: Services,
  photoRef: string,
  signal: AbortSignal,
): Promise<RecognitionResponse> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve('failed'), RECOGNITION_TIMEOUT_MS);
    uploadPhoto(services, photoRef, signal)
      .then(resolve, () => resolve('failed'))
      .finally(() => clearTimeout(timer));
  });
}
