import type {RecognitionResult} from '@bonparat/contract';

export interface RecognitionService {
  /** Rejects with a `BackendError`. */
  recognizePhoto(
    photoUri: string,
    signal: AbortSignal,
  ): Promise<RecognitionResult>;
}
