import {Card} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useColors} from '../../context/ThemeContext';
import type {HistoryTotals} from '../../domain/history';
import {useFormatters} from '../../i18n/useFormatters';
import type {ColorName} from '../../theme/colors';

const MIN_WIDTH_FOR_LARGE_VALUES = 375;

interface TotalCellProps {
  label: string;
  value: string;
  color?: ColorName;
}

function TotalCell({label, value, color}: TotalCellProps): ReactNode {
  const colors = useColors();
  const {width} = useWindowDimensions();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.cell, {backgroundColor: colors.card}]}>
      <AppText
        variant={width < MIN_WIDTH_FOR_LARGE_VALUES ? 'amount' : 'largeAmount'}
        color={color}
        isCentered>
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

interface TotalsCardProps {
  totals: HistoryTotals;
}

export function TotalsCard({totals}: TotalsCardProps): ReactNode {
  const {t} = useTranslation();
  const {language, formatAmount} = useFormatters();
  const colors = useColors();
  return (
    <Card containerStyle={styles.card}>
      <View style={[styles.cells, {backgroundColor: colors.divider}]}>
        <TotalCell
          label={t('history.totals.saved')}
          value={formatAmount(totals.savedCents)}
          color="success"
        />
        <TotalCell
          label={t('history.totals.currentYear')}
          value={formatAmount(totals.currentYearCents)}
        />
        <TotalCell
          label={t('history.totals.items')}
          value={totals.itemCount.toLocaleString(language)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 12},
  // The background shows through the gaps as dividers, also after the cells have wrapped.
  cells: {flexDirection: 'row', flexWrap: 'wrap', gap: 1},
  cell: {flexGrow: 1, minWidth: '25%', maxWidth: '100%', gap: 2, padding: 4},
});
