import {useState} from 'react';

import {useNow} from '../../context/useAppState';
import type {HistoryTotals, YearSummary} from '../../domain/history';
import {
  ALL_STORES,
  resolveStoreFilter,
  type StoreFilter,
} from '../../domain/historyFilter';
import {
  selectHistoryTotals,
  selectHistoryYears,
  selectYearSummary,
} from '../../state/historySelectors';
import {useAppSelector} from '../../state/hooks';
import {selectStores} from '../../state/selectors';

interface History {
  filter: StoreFilter;
  totals: HistoryTotals;
  years: number[];
  /** Null if no redeemed receipt matches `filter`. */
  summary: YearSummary | null;
  setFilter(filter: StoreFilter): void;
  setYear(year: number): void;
}

/** Holds the selected store and year, and returns the figures for them. */
export function useHistory(): History {
  const [requestedFilter, setFilter] = useState<StoreFilter>(ALL_STORES);
  const [requestedYear, setYear] = useState<number | null>(null);
  const currentYear = useNow().getFullYear();
  const stores = useAppSelector(selectStores);
  const filter = resolveStoreFilter(requestedFilter, stores);
  const totals = useAppSelector(state =>
    selectHistoryTotals(state, filter, currentYear),
  );
  const years = useAppSelector(state => selectHistoryYears(state, filter));
  const summary = useAppSelector(state =>
    selectYearSummary(state, filter, requestedYear),
  );

  return {filter, totals, years, summary, setFilter, setYear};
}
