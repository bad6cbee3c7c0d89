import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {
  createEditStoreValues,
  createNewStoreValues,
  findLeastUsedColor,
  storeFormSchema,
  type StoreContent,
  type StoreFormValues,
} from '../../../domain/storeForm';
import {useAppSelector} from '../../../state/hooks';
import {selectStores} from '../../../state/selectors';
import {STORE_COLOR_PRESETS} from '../../../theme/storeColors';
import type {Store} from '../../../types/store';

/** Holds the draft of `editedStore`, or of a new store named `initialName`. */
export function useStoreForm(
  editedStore: Store | null,
  initialName: string,
): UseFormReturn<StoreFormValues, unknown, StoreContent> {
  const stores = useAppSelector(selectStores);
  const [defaultValues] = useState(() =>
    editedStore === null
      ? createNewStoreValues(
          initialName,
          findLeastUsedColor(Object.values(STORE_COLOR_PRESETS), stores),
        )
      : createEditStoreValues(editedStore),
  );
  return useForm({
    mode: 'onChange',
    defaultValues,
    resolver: zodResolver(storeFormSchema),
  });
}
