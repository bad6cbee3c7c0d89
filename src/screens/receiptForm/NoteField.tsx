import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppInput} from '../../components/AppInput';
import {Field} from '../../components/Field';
import {useReceiptField} from './useReceiptField';

interface NoteFieldProps {
  onFocusChange(isFocused: boolean): void;
}

export function NoteField({onFocusChange}: NoteFieldProps): ReactNode {
  const {t} = useTranslation();
  const {value, error, onChange} = useReceiptField('note');
  return (
    <Field label={t('receipt.note')} error={error} style={styles.field}>
      <AppInput
        label={t('receipt.note')}
        value={value}
        placeholder={t('receiptForm.optional')}
        multiline
        hasError={error !== undefined}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
  input: {
    minHeight: 68,
    paddingTop: 10,
    paddingBottom: 10,
    verticalAlign: 'top',
  },
});
