import type {RecognitionResult} from '@bonparat/contract';
import {useEffect, useEffectEvent, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {getRecognizedValues, isUncertain} from '../../domain/recognizedValues';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../state/hooks';
import {selectStores} from '../../state/selectors';
import type {RootStackParamList} from '../../types/navigation';
import {requestRecognition} from './requestRecognition';
import type {CheckDuplicate} from './useDuplicateCheck';
import {useFormFiller} from './useFormFiller';
import type {ReceiptForm} from './useReceiptForm';

export type RecognitionOutcome =
  | 'recognized'
  | 'uncertain'
  | 'failed'
  | 'offline'
  | 'cancelled';

interface RecognitionAttempt {
  photoRef: string;
  status: 'running' | RecognitionOutcome;
  storeName?: string | null;
}

interface Recognition {
  attempt: RecognitionAttempt | null;
  recognizePhoto(photoRef: string): void;
  cancelRecognition(): void;
}

/** Has the backend read a photo, and fills the form's empty fields with the result. */
export function useRecognition(
  form: ReceiptForm,
  {origin, capturedPhotoRef}: RootStackParamList['ReceiptForm'],
  checkDuplicate: CheckDuplicate,
): Recognition {
  const services = useServices();
  const {language} = useFormatters();
  const stores = useAppSelector(selectStores);
  const filler = useFormFiller(
    form,
    origin.kind === 'edit' ? undefined : form.formState.defaultValues?.issuedAt,
  );
  const [attempt, setAttempt] = useState<RecognitionAttempt | null>(
    origin.kind === 'photo'
      ? {photoRef: origin.photoRef, status: 'running'}
      : null,
  );
  const runningPhotoRef =
    attempt?.status === 'running' ? attempt.photoRef : null;
  const retakenPhotoRef =
    origin.kind === 'photo' ? capturedPhotoRef : undefined;

  function recognizePhoto(photoRef: string): void {
    // Another photo can show another receipt.
    if (photoRef !== attempt?.photoRef) {
      filler.clearFilledFields();
    }
    setAttempt({photoRef, status: 'running'});
  }

  const handleRetake = useEffectEvent(recognizePhoto);

  const handleResult = useEffectEvent(
    (photoRef: string, result: RecognitionResult) => {
      const values = getRecognizedValues(result, stores, language, new Date());
      filler.fillEmptyFields(values);
      const formValues = form.getValues();
      setAttempt({
        photoRef,
        status: isUncertain(result, formValues) ? 'uncertain' : 'recognized',
        storeName: result.storeName,
      });
      checkDuplicate(formValues.receiptCode?.code ?? null);
    },
  );

  useEffect(() => {
    if (retakenPhotoRef !== undefined) {
      handleRetake(retakenPhotoRef);
    }
  }, [retakenPhotoRef]);

  useEffect(() => {
    if (runningPhotoRef === null) {
      return;
    }
    const controller = new AbortController();
    requestRecognition(services, runningPhotoRef, controller.signal).then(
      response => {
        if (controller.signal.aborted) {
          return;
        }
        if (response === 'offline' || response === 'failed') {
          setAttempt({photoRef: runningPhotoRef, status: response});
        } else {
          handleResult(runningPhotoRef, response);
        }
      },
    );
    return () => controller.abort();
  }, [services, runningPhotoRef]);

  return {
    attempt,
    recognizePhoto,
    cancelRecognition: () =>
      setAttempt(attempt && {photoRef: attempt.photoRef, status: 'cancelled'}),
  };
}
