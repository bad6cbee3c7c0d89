import type {RecognitionResult} from '@bonparat/contract';
import {useEffect, useEffectEvent, useState} from 'react';

import {AS_USER_INPUT} from '../../components/useFormField';
import {useServices} from '../../context/ServicesContext';
import {
  findStoresByName,
  getRecognizedValues,
  isUncertain,
} from '../../domain/recognizedValues';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../state/hooks';
import {selectStores} from '../../state/selectors';
import type {ReceiptFormOrigin} from '../../types/navigation';
import {requestRecognition} from './requestRecognition';
import type {CheckDuplicate} from './useDuplicateCheck';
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
  origin: ReceiptFormOrigin,
  checkDuplicate: CheckDuplicate,
): Recognition {
  const services = useServices();
  const {language} = useFormatters();
  const stores = useAppSelector(selectStores);
  const [attempt, setAttempt] = useState<RecognitionAttempt | null>(
    origin.kind === 'photo'
      ? {photoRef: origin.photoRef, status: 'running'}
      : null,
  );
  const runningPhotoRef =
    attempt?.status === 'running' ? attempt.photoRef : null;

  const applyResult = useEffectEvent(
    (photoRef: string, result: RecognitionResult) => {
      const matchingStores = findStoresByName(stores, result.storeName ?? '');
      const values = {
        ...getRecognizedValues(result, language, new Date()),
        storeId: matchingStores.length === 1 ? matchingStores[0].id : undefined,
      };
      for (const name of [
        'amount',
        'itemCount',
        'receiptCode',
        'storeId',
      ] as const) {
        const value = values[name];
        if (value !== undefined && !form.getValues(name)) {
          form.setValue(name, value, AS_USER_INPUT);
        }
      }
      // The date of a new receipt counts as empty while it is still the default.
      const isDateDefault =
        origin.kind !== 'edit' &&
        form.getValues('issuedAt') === form.formState.defaultValues?.issuedAt;
      if (values.issuedAt !== undefined && isDateDefault) {
        form.setValue('issuedAt', values.issuedAt, AS_USER_INPUT);
      }
      setAttempt({
        photoRef,
        status: isUncertain(result.confidence, values)
          ? 'uncertain'
          : 'recognized',
        storeName: result.storeName,
      });
      checkDuplicate(form.getValues('receiptCode')?.code ?? null);
    },
  );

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
          applyResult(runningPhotoRef, response);
        }
      },
    );
    return () => controller.abort();
  }, [services, runningPhotoRef]);

  return {
    attempt,
    recognizePhoto: photoRef => setAttempt({photoRef, status: 'running'}),
    cancelRecognition: () =>
      setAttempt(attempt && {photoRef: attempt.photoRef, status: 'cancelled'}),
  };
}
