import dayjs from 'dayjs';
import 'dayjs/locale/de';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MonthGroup} from '../../domain/history';
import type {StoreGroup} from '../../domain/storeGroups';
import {getDistinctStoreName} from '../../domain/storeLabels';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../state/hooks';
import {selectStores} from '../../state/selectors';
import type {Store} from '../../types/store';
import {joinParts} from '../../utils/joinParts';

interface HistoryLabels {
  /** Returns "December 2026". */
  formatMonth(month: MonthGroup): string;
  /** Adds the street if two stores share the name. */
  formatStore(store: Store | null): string;
  /** Returns "December 2026, 4 receipts, €14.40", for screen readers. */
  describeGroup(title: string, group: MonthGroup | StoreGroup): string;
}

export function useHistoryLabels(): HistoryLabels {
  const {t} = useTranslation();
  const {language, formatAmount, formatStoreName} = useFormatters();
  const stores = useAppSelector(selectStores);

  return useMemo(
    () => ({
      formatMonth: ({year, monthIndex}) =>
        dayjs(new Date(year, monthIndex)).locale(language).format('MMMM YYYY'),
      formatStore: store =>
        store ? getDistinctStoreName(store, stores) : formatStoreName(null),
      describeGroup: (title, {receipts, amountCents}) =>
        joinParts(
          [
            title,
            t('common.receiptCount', {count: receipts.length}),
            formatAmount(amountCents),
          ],
          ', ',
        ),
    }),
    [formatAmount, formatStoreName, language, stores, t],
  );
}
