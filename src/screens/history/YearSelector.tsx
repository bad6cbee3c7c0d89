import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import type {YearSummary} from '../../domain/history';
import {useFormatters} from '../../i18n/useFormatters';
import {joinParts} from '../../utils/joinParts';

interface YearSelectorProps {
  /** Oldest first; includes the year of `summary`. */
  years: number[];
  summary: YearSummary;
  onChange(year: number): void;
}

export function YearSelector({
  years,
  summary: {year, amountCents, receiptCount},
  onChange,
}: YearSelectorProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const yearIndex = years.indexOf(year);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('history.previousYear')}
        isDisabled={yearIndex === 0}
        onPress={() => onChange(years[yearIndex - 1])}
      />
      <View accessible role="heading" aria-live="polite" style={styles.texts}>
        <AppText variant="heading" color="accent" isCentered>
          {year}
        </AppText>
        <AppText variant="detail" color="secondaryText" isCentered>
          {joinParts([
            formatAmount(amountCents),
            t('common.receiptCount', {count: receiptCount}),
          ])}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('history.nextYear')}
        isDisabled={yearIndex === years.length - 1}
        onPress={() => onChange(years[yearIndex + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', margin: -8},
  texts: {flex: 1},
});
