import {useNavigationState} from '@react-navigation/native';
import {useState} from 'react';

import {useNow} from '../../context/useAppState';
import type {HistoryTotals, YearSummary} from '../../domain/history';
import {
  ALL_STORES,
  resolveStoreFilter,
  type StoreFilter,
} from '../../domain/historyFilter';
import {
  selectHistoryRecords,
  selectHistoryTotals,
  selectHistoryYears,
  selectYearSummary,
  type HistoryRecords,
} from '../../state/historySelectors';
import {useAppSelector} from '../../state/hooks';

interface History {
  filter: StoreFilter;
  totals: HistoryTotals;
  years: number[];
  /** Null if no redeemed receipt matches `filter`. */
  summary: YearSummary | null;
  setFilter(filter: StoreFilter): void;
  setYear(year: number): void;
}

/**
 * Ignores changes while another tab is selected. History stays mounted, and would otherwise regroup
 * every receipt and redraw its chart each time one is redeemed at the till.
 */
function useHistoryRecords(): HistoryRecords {
  // useIsFocused is also false under Receipt detail, whose back gesture reveals this screen.
  const isTabSelected = useNavigationState(
    ({routes, index}) => routes[index].name === 'History',
  );
  return useAppSelector(
    selectHistoryRecords,
    (previous, next) => !isTabSelected || previous === next,
  );
}

/** Holds the selected store and year, and returns the figures for them. */
export function useHistory(): History {
  const [requestedFilter, setFilter] = useState<StoreFilter>(ALL_STORES);
  const [requestedYear, setYear] = useState<number | null>(null);
  const currentYear = useNow().getFullYear();
  const records = useHistoryRecords();
  const filter = resolveStoreFilter(requestedFilter, records.stores);

  return {
    filter,
    totals: selectHistoryTotals(records, filter, currentYear),
    years: selectHistoryYears(records, filter),
    summary: selectYearSummary(records, filter, requestedYear),
    setFilter,
    setYear,
  };
}
