import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ValidationKey} from '../i18n/translations/validation';

/** Makes `setValue` behave as if the user had entered the value. */
export const AS_USER_INPUT = {shouldDirty: true, shouldValidate: true};

export interface FormField<Value> {
  value: Value;
  /** The translated validation message. */
  error: string | undefined;
  onChange(value: Value): void;
}

/** Binds to a field of the surrounding `FormProvider`, whose schema reports validation keys. */
export function useFormField<Value>(name: string): FormField<Value> {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  const errorKey = fieldState.error?.message as ValidationKey | undefined;
  return {
    value: field.value,
    error: errorKey && t(`validation.${errorKey}`),
    onChange: field.onChange,
  };
}
