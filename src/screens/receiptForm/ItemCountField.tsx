import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppInput} from '../../components/AppInput';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Field} from '../../components/Field';
import {Icon} from '../../components/Icon';
import {
  SINGLE_USE_DEPOSIT_CENTS,
  suggestItemCount,
} from '../../domain/itemCount';
import {parseAmountCents} from '../../domain/money';
import {useFormatters} from '../../i18n/useFormatters';
import {useReceiptField, useReceiptValue} from './useReceiptField';

export function ItemCountField(): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {value, error, onChange} = useReceiptField('itemCount');
  const amount = parseAmountCents(useReceiptValue('amount'));
  const suggestedCount =
    amount.isValid && value === '' ? suggestItemCount(amount.value) : null;

  return (
    <Field
      label={t('receiptForm.itemCount')}
      error={error}
      style={styles.field}>
      <AppInput
        label={t('receiptForm.itemCount')}
        value={value}
        placeholder={t('receiptForm.optional')}
        inputMode="numeric"
        hasError={error !== undefined}
        prefix={<Icon name="recycling" size={20} />}
        onChangeText={onChange}
      />
      {suggestedCount !== null && (
        <ChipRow>
          <Chip
            title={t('receiptForm.useItemCount', {
              count: suggestedCount,
              deposit: formatAmount(SINGLE_USE_DEPOSIT_CENTS),
            })}
            variant="action"
            onPress={() => onChange(String(suggestedCount))}
          />
        </ChipRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexBasis: 130},
});
