import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';

import {CardSegment} from '../../components/CardSegment';
import type {StoreFilter} from '../../domain/historyFilter';
import {CARD_MARGIN} from '../../theme/metrics';
import {useReceiptActions} from '../receipt/useReceiptActions';
import {HistoryEmptyState} from './HistoryEmptyState';
import {createHistoryRows, type HistoryRow} from './historyRows';
import {MonthHeader} from './MonthHeader';
import {RedeemedReceiptRow} from './RedeemedReceiptRow';
import {StoreFilterBar} from './StoreFilterBar';
import {TotalsCard} from './TotalsCard';
import {useHistory} from './useHistory';
import {YearCard} from './YearCard';

export function HistoryScreen(): ReactNode {
  const {filter, totals, years, summary, setFilter, setYear} = useHistory();
  const {openDetail} = useReceiptActions();
  const [selectedMonthKey, setSelectedMonthKey] = useState<string | null>(null);
  const rows = useMemo(
    () => createHistoryRows(summary?.months ?? []),
    [summary],
  );
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  useScrollToTop(listRef);

  function handleFilterChange(nextFilter: StoreFilter): void {
    setFilter(nextFilter);
    // A long legend collapses to one row, which would leave the chart out of view.
    listRef.current?.scrollToTop({animated: false});
  }

  function handleMonthSelect(monthKey: string): void {
    setSelectedMonthKey(monthKey);
    const index = rows.findIndex(row => row.key === monthKey);
    if (index !== -1) {
      // Centering the header keeps the chart in view for the newest month.
      listRef.current?.scrollToIndex({
        index,
        animated: true,
        viewPosition: 0.5,
      });
    }
  }

  const renderRow = useCallback(
    ({item: row}: {item: HistoryRow}): ReactElement =>
      row.kind === 'month' ? (
        <CardSegment isFirst>
          <MonthHeader
            month={row.month}
            isSelected={row.key === selectedMonthKey}
          />
        </CardSegment>
      ) : (
        <CardSegment isLast={row.isLast}>
          <RedeemedReceiptRow receipt={row.receipt} onPress={openDetail} />
        </CardSegment>
      ),
    [openDetail, selectedMonthKey],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      // The default keeps a row in place, which scrolls the chart away when the filter changes.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <>
          <StoreFilterBar filter={filter} onChange={handleFilterChange} />
          <TotalsCard totals={totals} />
          <YearCard
            years={years}
            summary={summary}
            filter={filter}
            selectedMonthKey={selectedMonthKey}
            onYearChange={setYear}
            onFilterChange={handleFilterChange}
            onMonthSelect={handleMonthSelect}
          />
        </>
      }
      ListEmptyComponent={
        <HistoryEmptyState
          filter={filter}
          onFilterChange={handleFilterChange}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: CARD_MARGIN},
});
