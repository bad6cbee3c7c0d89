import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';

import {AS_USER_INPUT} from '../../components/useFormField';
import {
  createEditFormValues,
  createNewFormValues,
  createReceiptFormSchema,
  type ReceiptFormResult,
  type ReceiptFormValues,
} from '../../domain/receiptForm';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {draftPhotoReleased} from '../../state/photoListeners';
import type {RootStackParamList} from '../../types/navigation';
import type {Receipt} from '../../types/receipt';

export type ReceiptForm = UseFormReturn<
  ReceiptFormValues,
  unknown,
  ReceiptFormResult
>;

/** Holds the draft, takes in what other screens return, and releases a photo that the draft drops. */
export function useReceiptForm(
  {
    origin,
    batch,
    createdStoreId,
    capturedPhotoRef,
  }: RootStackParamList['ReceiptForm'],
  editedReceipt: Receipt | null,
): ReceiptForm {
  const {language} = useFormatters();
  const dispatch = useAppDispatch();
  const pendingPhoto = useAppSelector(state =>
    state.pendingPhotos.find(
      ({id}) => origin.kind === 'photo' && id === origin.pendingPhotoId,
    ),
  );
  const [defaultValues] = useState(() => {
    if (editedReceipt !== null) {
      return createEditFormValues(editedReceipt, language);
    }
    const prefill = {
      receiptCode: origin.kind === 'scan' ? origin.receiptCode : null,
      storeId: batch?.storeId ?? null,
      photoRef: origin.kind === 'photo' ? origin.photoRef : null,
      issuedAt: pendingPhoto?.createdAt ?? new Date().toISOString(),
    };
    return createNewFormValues(prefill, language);
  });
  const form = useForm<ReceiptFormValues, unknown, ReceiptFormResult>({
    mode: 'onChange',
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createReceiptFormSchema(values.redeemedAt, new Date()))(
        values,
        context,
        options,
      ),
  });
  const {control, setValue} = form;
  const photoRef = useWatch({control, name: 'photoRef'});

  useEffect(() => {
    if (createdStoreId !== undefined) {
      setValue('storeId', createdStoreId, AS_USER_INPUT);
    }
  }, [createdStoreId, setValue]);

  useEffect(() => {
    if (capturedPhotoRef !== undefined) {
      setValue('photoRef', capturedPhotoRef, AS_USER_INPUT);
    }
  }, [capturedPhotoRef, setValue]);

  useEffect(
    () => () => {
      if (photoRef !== null) {
        dispatch(draftPhotoReleased(photoRef));
      }
    },
    [dispatch, photoRef],
  );

  return form;
}
