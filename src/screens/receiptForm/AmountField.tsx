import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppInput} from '../../components/AppInput';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Field} from '../../components/Field';
import {findCodeError, parseEmbeddedAmountCents} from '../../domain/codes';
import {formatAmountInput} from '../../domain/money';
import {useFormatters} from '../../i18n/useFormatters';
import {FONTS, LIMITED_FONT_SCALE} from '../../theme/typography';
import {useReceiptField, useReceiptValue} from './useReceiptField';

interface AmountFieldProps {
  autoFocus: boolean;
}

export function AmountField({autoFocus}: AmountFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount, language} = useFormatters();
  const {value, error, onChange} = useReceiptField('amount');
  const receiptCode = useReceiptValue('receiptCode');
  const embeddedCents =
    receiptCode && findCodeError(receiptCode) === null
      ? parseEmbeddedAmountCents(receiptCode)
      : null;
  const isSuggested =
    embeddedCents !== null &&
    value === formatAmountInput(embeddedCents, language);
  const currencySymbol = (
    <AppText
      aria-hidden
      color="secondaryText"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      variant="screenTitle"
      style={styles.text}>
      €
    </AppText>
  );

  return (
    <Field
      label={t('receiptForm.amount')}
      error={error}
      hint={isSuggested ? t('receiptForm.amountFromCode') : undefined}>
      <AppInput
        label={t('receiptForm.amount')}
        value={value}
        placeholder={formatAmountInput(0, language)}
        inputMode="decimal"
        autoFocus={autoFocus}
        selectTextOnFocus={isSuggested}
        hasError={error !== undefined}
        prefix={language === 'en' ? currencySymbol : undefined}
        suffix={language === 'de' ? currencySymbol : undefined}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        onChangeText={onChange}
        style={[styles.text, styles.input]}
      />
      {embeddedCents !== null && value === '' && (
        <ChipRow>
          <Chip
            title={t('receiptForm.useAmountFromCode', {
              amount: formatAmount(embeddedCents),
            })}
            variant="action"
            onPress={() => onChange(formatAmountInput(embeddedCents, language))}
          />
        </ChipRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {fontFamily: FONTS.bold, fontSize: 34, fontVariant: ['tabular-nums']},
  input: {minHeight: 62},
});
