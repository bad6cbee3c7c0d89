import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useColors} from '../../context/ThemeContext';
import {useFormatters} from '../../i18n/useFormatters';
import type {ScanBatch} from '../../types/navigation';

interface ScanBatchSummaryProps {
  batch: ScanBatch;
}

export function ScanBatchSummary({batch}: ScanBatchSummaryProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const colors = useColors();
  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.summary, {backgroundColor: colors.successFill}]}>
      <Icon name="check-circle" color="onFill" size={18} />
      <AppText variant="bodyMedium" color="onFill" style={styles.text}>
        {t('capture.savedCount', {
          count: batch.receiptCount,
          amount: formatAmount(batch.amountCents),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 18,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: {flexShrink: 1},
});
