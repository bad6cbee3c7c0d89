import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useLayoutSize} from '../../components/useLayoutSize';
import {useColors} from '../../context/ThemeContext';
import {getNonEmptyMonths, type MonthGroup} from '../../domain/history';
import {useFormatters} from '../../i18n/useFormatters';
import {CARD_MARGIN, CARD_PADDING} from '../../theme/metrics';
import {Chart} from './Chart';
import {createBarOption} from './chartOptions';
import {getMonthKey} from './historyRows';
import {useHistoryLabels} from './useHistoryLabels';

const CHART_HEIGHT = 140;
// Less than the card's padding, so that a column is 24 dp wide on a 320 dp screen.
const CHART_INSET = 4;

interface MonthChartProps {
  months: MonthGroup[];
  /** Unless it is the key of one of `months`, the newest month with receipts is highlighted. */
  selectedMonthKey: string | null;
  onSelect(monthKey: string): void;
}

export function MonthChart({
  months,
  selectedMonthKey,
  onSelect,
}: MonthChartProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {formatMonth, describeGroup} = useHistoryLabels();
  const colors = useColors();
  const [{width}, handleLayout] = useLayoutSize({
    width: useWindowDimensions().width - 2 * (CARD_MARGIN + CHART_INSET),
    height: CHART_HEIGHT,
  });
  const selectedMonth =
    months.find(month => getMonthKey(month) === selectedMonthKey) ??
    getNonEmptyMonths(months)[0];
  const highlight = {backgroundColor: colors.tint};

  const option = useMemo(
    () =>
      createBarOption(
        months.map(month => ({
          label: formatMonth(month).charAt(0),
          amountCents: month.amountCents,
          isSelected: month === selectedMonth,
        })),
        colors,
      ),
    [colors, formatMonth, months, selectedMonth],
  );

  return (
    <View style={styles.chart}>
      {/* ECharts' own label would ignore the font scale and cover taller neighbors. */}
      <View aria-hidden style={styles.row}>
        <View style={{flexGrow: selectedMonth.monthIndex}} />
        <View style={[styles.value, highlight]}>
          <AppText testID="selected-bar-value" variant="label" color="accent">
            {formatAmount(selectedMonth.amountCents)}
          </AppText>
        </View>
        <View
          style={{flexGrow: months.length - 1 - selectedMonth.monthIndex}}
        />
      </View>
      <View onLayout={handleLayout}>
        <View
          role="radiogroup"
          aria-label={t('history.chart.monthLabel')}
          style={[StyleSheet.absoluteFill, styles.row]}>
          {months.map(month => (
            <Touchable
              key={month.monthIndex}
              role="radio"
              aria-label={describeGroup(formatMonth(month), month)}
              aria-checked={month === selectedMonth}
              onPress={() => onSelect(getMonthKey(month))}
              style={[styles.column, month === selectedMonth && highlight]}
            />
          ))}
        </View>
        <Chart option={option} width={width} height={CHART_HEIGHT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {marginHorizontal: CHART_INSET - CARD_PADDING, marginVertical: -4},
  row: {flexDirection: 'row'},
  value: {borderRadius: 6, paddingHorizontal: 8, paddingVertical: 3},
  column: {flex: 1, borderBottomLeftRadius: 6, borderBottomRightRadius: 6},
});
