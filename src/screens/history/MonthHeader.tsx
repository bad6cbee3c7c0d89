import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useColors} from '../../context/ThemeContext';
import type {MonthGroup} from '../../domain/history';
import {CARD_PADDING} from '../../theme/metrics';
import {AmountLine} from './AmountLine';
import {useHistoryLabels} from './useHistoryLabels';

interface MonthHeaderProps {
  month: MonthGroup;
  isSelected: boolean;
}

export function MonthHeader({month, isSelected}: MonthHeaderProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonth, describeGroup} = useHistoryLabels();
  const colors = useColors();
  const title = formatMonth(month);

  return (
    <View
      accessible
      role="heading"
      aria-label={describeGroup(title, month)}
      style={[styles.header, isSelected && {backgroundColor: colors.tint}]}>
      <AmountLine amountCents={month.amountCents}>
        <View style={styles.texts}>
          <AppText variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {t('common.receiptCount', {count: month.receipts.length})}
          </AppText>
        </View>
      </AmountLine>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: {flexShrink: 1},
});
