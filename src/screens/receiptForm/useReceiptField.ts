import {useWatch} from 'react-hook-form';

import {useFormField, type FormField} from '../../components/useFormField';
import type {ReceiptFormValues} from '../../domain/receiptForm';

export function useReceiptField<Name extends keyof ReceiptFormValues>(
  name: Name,
): FormField<ReceiptFormValues[Name]> {
  return useFormField(name);
}

/** Reads another field's current value. */
export function useReceiptValue<Name extends keyof ReceiptFormValues>(
  name: Name,
): ReceiptFormValues[Name] {
  return useWatch({name});
}
