import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {StoreFormError, StoreFormValues} from '../../../domain/storeForm';

interface StoreField<Value> {
  value: Value;
  /** The translated validation message. */
  error: string | undefined;
  onChange(value: Value): void;
}

export function useStoreField<Name extends keyof StoreFormValues>(
  name: Name,
): StoreField<StoreFormValues[Name]> {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  const errorKey = fieldState.error?.message as StoreFormError | undefined;
  return {
    value: field.value,
    error: errorKey && t(`stores.errors.${errorKey}`),
    onChange: field.onChange,
  };
}
