import {useState, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {SectionCard} from '../../components/SectionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {YearSummary} from '../../domain/history';
import type {StoreFilter} from '../../domain/historyFilter';
import {ChartFailure} from './ChartFailure';
import {MonthChart} from './MonthChart';
import {StoreChart} from './StoreChart';
import {YearSelector} from './YearSelector';

const CHART_KINDS = ['month', 'store'] as const;

type ChartKind = (typeof CHART_KINDS)[number];

interface YearCardProps {
  years: number[];
  /** With null the card is hidden, but keeps the selected chart for the next filter. */
  summary: YearSummary | null;
  filter: StoreFilter;
  selectedMonthKey: string | null;
  onYearChange(year: number): void;
  onFilterChange(filter: StoreFilter): void;
  onMonthSelect(monthKey: string): void;
}

export function YearCard({
  years,
  summary,
  filter,
  selectedMonthKey,
  onYearChange,
  onFilterChange,
  onMonthSelect,
}: YearCardProps): ReactNode {
  const {t} = useTranslation();
  const [chartKind, setChartKind] = useState<ChartKind>('month');

  if (summary === null) {
    return null;
  }
  return (
    <SectionCard>
      <YearSelector years={years} summary={summary} onChange={onYearChange} />
      <SegmentedControl<ChartKind>
        label={t('history.chart.label')}
        values={CHART_KINDS}
        selectedValue={chartKind}
        getTitle={kind => t(`history.chart.${kind}`)}
        onChange={setChartKind}
      />
      {chartKind === 'month' ? (
        <ErrorBoundary FallbackComponent={ChartFailure}>
          <MonthChart
            months={summary.months}
            selectedMonthKey={selectedMonthKey}
            onSelect={onMonthSelect}
          />
        </ErrorBoundary>
      ) : (
        <StoreChart
          summary={summary}
          filter={filter}
          onFilterChange={onFilterChange}
        />
      )}
    </SectionCard>
  );
}
