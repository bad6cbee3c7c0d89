import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {Field} from '../../components/Field';
import {PickerButton} from '../../components/PickerButton';
import {DateTimeSheet} from '../../components/pickers/DateTimeSheet';
import {formatDateTime} from '../../domain/dates';
import {findIssueDateError} from '../../domain/receiptDates';
import {useReceiptField, useReceiptValue} from './useReceiptField';

export function IssueDateField(): ReactNode {
  const {t} = useTranslation();
  const {value: issuedAt, error, onChange} = useReceiptField('issuedAt');
  const redeemedAt = useReceiptValue('redeemedAt');
  const [isPicking, setIsPicking] = useState(false);
  const label = t('receiptForm.issuedAt');

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <Field label={label} error={error} style={styles.field}>
      <PickerButton
        label={label}
        value={formatDateTime(issuedAt)}
        icon="event"
        onPress={handleOpen}
      />
      {isPicking && (
        <DateTimeSheet
          title={label}
          initialDate={new Date(issuedAt)}
          findError={date => findIssueDateError(date, redeemedAt, new Date())}
          onChange={date => onChange(date.toISOString())}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1},
});
