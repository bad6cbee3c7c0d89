import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {ALL_STORES, type StoreFilter} from '../../domain/historyFilter';
import {useAppSelector} from '../../state/hooks';
import {selectStoreById} from '../../state/selectors';
import type {RootNavigation} from '../../types/navigation';
import {useHistoryLabels} from './useHistoryLabels';

interface HistoryEmptyStateProps {
  filter: StoreFilter;
  onFilterChange(filter: StoreFilter): void;
}

export function HistoryEmptyState({
  filter,
  onFilterChange,
}: HistoryEmptyStateProps): ReactNode {
  const {t} = useTranslation();
  const {formatStore} = useHistoryLabels();
  const navigation = useNavigation<RootNavigation>();
  const store = useAppSelector(state =>
    filter === ALL_STORES ? null : selectStoreById(state, filter),
  );

  if (filter === ALL_STORES) {
    return (
      <EmptyState
        title={t('history.empty.title')}
        message={t('history.empty.message')}>
        <AppButton
          title={t('history.empty.openWallet')}
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', {screen: 'Wallet'})}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="storefront"
      title={t('history.emptyFilter.title')}
      message={
        store
          ? t('history.emptyFilter.store', {name: formatStore(store)})
          : t('history.emptyFilter.noStore')
      }>
      <AppButton
        title={t('history.filter.clear')}
        variant="secondary"
        onPress={() => onFilterChange(ALL_STORES)}
      />
    </EmptyState>
  );
}
