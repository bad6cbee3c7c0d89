import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ReceiptFormValues} from '../../domain/receiptForm';
import type {ValidationKey} from '../../i18n/translations/validation';

interface FormField<Value> {
  value: Value;
  /** The translated validation message. */
  error: string | undefined;
  onChange(value: Value): void;
}

export function useFormField<Name extends keyof ReceiptFormValues>(
  name: Name,
): FormField<ReceiptFormValues[Name]> {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  const errorKey = fieldState.error?.message as ValidationKey | undefined;
  return {
    value: field.value,
    error: errorKey && t(`validation.${errorKey}`),
    onChange: field.onChange,
  };
}

/** Reads another field's current value. */
export function useFormValue<Name extends keyof ReceiptFormValues>(
  name: Name,
): ReceiptFormValues[Name] {
  return useWatch({name});
}
