import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCloseAfterDeletion} from '../../components/useCloseAfterDeletion';
import {canNavigateTo} from '../../domain/storeLocation';
import {useAppSelector} from '../../state/hooks';
import {selectStoreById} from '../../state/selectors';
import type {RootScreenProps} from '../../types/navigation';
import {StoreDirections} from './map/StoreDirections';

export function StoreMapScreen({
  navigation,
  route,
}: RootScreenProps<'StoreMap'>): ReactNode {
  const {storeId} = route.params;
  const {t} = useTranslation();
  const store = useAppSelector(state => selectStoreById(state, storeId));
  useCloseAfterDeletion(store === null);

  function handleEditStore(): void {
    navigation.navigate('StoreForm', {storeId, isAddingLocation: true});
  }

  if (store === null) {
    return null;
  }
  if (!canNavigateTo(store)) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="location-off"
          title={t('map.noLocation.title')}
          message={t('map.noLocation.message')}>
          <AppButton
            title={t('map.addLocation')}
            icon="add-location-alt"
            onPress={handleEditStore}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return <StoreDirections store={store} onEditStore={handleEditStore} />;
}
