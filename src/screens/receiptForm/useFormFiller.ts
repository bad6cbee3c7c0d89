import {useRef} from 'react';
import {shallowEqual} from 'react-redux';

import {AS_USER_INPUT} from '../../components/useFormField';
import type {RecognizedValues} from '../../domain/recognizedValues';
import type {ReceiptForm} from './useReceiptForm';

const FILLABLE_FIELDS = [
  'amount',
  'issuedAt',
  'itemCount',
  'receiptCode',
  'storeId',
] as const;

interface FormFiller {
  fillEmptyFields(values: RecognizedValues): void;
  /** Empties the fields that still hold what was filled in. */
  clearFilledFields(): void;
}

/** The date of a new receipt counts as empty while it is still `defaultIssuedAt`. */
export function useFormFiller(
  form: ReceiptForm,
  defaultIssuedAt: string | undefined,
): FormFiller {
  const filledValuesRef = useRef<RecognizedValues>({});
  const emptyValues = {
    amount: '',
    issuedAt: defaultIssuedAt,
    itemCount: '',
    receiptCode: null,
    storeId: null,
  };

  /** Sets each field that holds its value from `oldValues`, and returns the values that were set. */
  function replaceValues(
    oldValues: RecognizedValues,
    newValues: RecognizedValues,
  ): RecognizedValues {
    const replacedValues: RecognizedValues = {};
    for (const name of FILLABLE_FIELDS) {
      const value = newValues[name];
      if (
        value !== undefined &&
        shallowEqual(form.getValues(name), oldValues[name])
      ) {
        form.setValue(name, value, AS_USER_INPUT);
        Object.assign(replacedValues, {[name]: value});
      }
    }
    return replacedValues;
  }

  return {
    fillEmptyFields(values) {
      Object.assign(
        filledValuesRef.current,
        replaceValues(emptyValues, values),
      );
    },
    clearFilledFields() {
      replaceValues(filledValuesRef.current, emptyValues);
      filledValuesRef.current = {};
    },
  };
}
