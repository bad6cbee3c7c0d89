import {useMemo, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {useColors} from '../../context/ThemeContext';
import type {YearSummary} from '../../domain/history';
import {ALL_STORES, type StoreFilter} from '../../domain/historyFilter';
import {NO_STORE_COLOR} from '../../theme/storeColors';
import {Chart} from './Chart';
import {ChartFailure} from './ChartFailure';
import {createDonutOption} from './chartOptions';
import {LegendRow} from './LegendRow';
import {makeColorsDistinct} from './sliceColors';
import {useHistoryLabels} from './useHistoryLabels';

const DONUT_SIZE = 124;
const LARGE_DONUT_SIZE = 184;
const MIN_LEGEND_WIDTH = 200;
const MAX_ROWS_BESIDE_DONUT = 5;

interface StoreChartProps {
  summary: YearSummary;
  filter: StoreFilter;
  onFilterChange(filter: StoreFilter): void;
}

export function StoreChart({
  summary: {storeGroups, amountCents: yearCents},
  filter,
  onFilterChange,
}: StoreChartProps): ReactNode {
  const {t} = useTranslation();
  const {formatStore} = useHistoryLabels();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();

  const slices = useMemo(() => {
    const colorHexes = makeColorsDistinct(
      storeGroups.map(({store}) => store?.colorHex ?? NO_STORE_COLOR),
      colors.card,
    );
    return storeGroups.map((group, index) => ({
      ...group,
      colorHex: colorHexes[index],
    }));
  }, [colors, storeGroups]);
  const option = useMemo(() => createDonutOption(slices), [slices]);

  const shares = slices.map(({store, amountCents}) =>
    t('history.chart.share', {
      name: formatStore(store),
      percent: Math.round((100 * amountCents) / yearCents),
    }),
  );
  const hasLongLegend = slices.length > MAX_ROWS_BESIDE_DONUT;
  const donutSize = hasLongLegend ? LARGE_DONUT_SIZE : DONUT_SIZE;
  const legendWidth = hasLongLegend ? '100%' : MIN_LEGEND_WIDTH * fontScale;

  return (
    <View style={styles.chart}>
      <ErrorBoundary FallbackComponent={ChartFailure}>
        <View
          accessible
          role="img"
          aria-label={t('history.chart.storeLabel', {
            shares: shares.join(', '),
          })}>
          <Chart option={option} width={donutSize} height={donutSize} />
        </View>
      </ErrorBoundary>
      <View style={[styles.legend, {flexBasis: legendWidth}]}>
        {slices.map(slice => (
          <LegendRow
            key={String(slice.store?.id)}
            group={slice}
            colorHex={slice.colorHex}
            onPress={() => onFilterChange(slice.store?.id ?? null)}
          />
        ))}
        {filter !== ALL_STORES && (
          <View style={styles.clearFilter}>
            <Chip
              title={t('history.filter.clear')}
              variant="action"
              onPress={() => onFilterChange(ALL_STORES)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 16,
    rowGap: 8,
  },
  legend: {flexGrow: 1, flexShrink: 1},
  clearFilter: {alignItems: 'flex-start', paddingVertical: 6},
});
