import {useNavigation} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ADD_BUTTON_CLEARANCE, AddButton} from '../../components/AddButton';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {summarizeStores, type StoreSummary} from '../../domain/storeSummaries';
import {useAppSelector} from '../../state/hooks';
import {selectReceipts, selectStores} from '../../state/selectors';
import type {RootNavigation} from '../../types/navigation';
import {StoreCard} from './StoreCard';

const selectStoreSummaries = createSelector(
  [selectStores, selectReceipts],
  summarizeStores,
);

export function StoresScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const summaries = useAppSelector(selectStoreSummaries);

  function handleAdd(): void {
    navigation.navigate('StoreForm', {});
  }

  function renderCard({item: summary}: {item: StoreSummary}): ReactElement {
    return (
      <StoreCard
        summary={summary}
        onEdit={() =>
          navigation.navigate('StoreForm', {storeId: summary.store.id})
        }
      />
    );
  }

  if (summaries.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="storefront"
          title={t('stores.empty.title')}
          message={t('stores.empty.message')}>
          <AppButton title={t('stores.add')} icon="add" onPress={handleAdd} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <View style={styles.screen}>
      <FlashList
        data={summaries}
        renderItem={renderCard}
        keyExtractor={({store}) => store.id}
        // The default would scroll a store that is added at the top out of view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
      <AddButton label={t('stores.add')} onPress={handleAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
