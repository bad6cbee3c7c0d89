import {useFormField, type FormField} from '../../../components/useFormField';
import type {StoreFormValues} from '../../../domain/storeForm';

export function useStoreField<Name extends keyof StoreFormValues>(
  name: Name,
): FormField<StoreFormValues[Name]> {
  return useFormField(name);
}
