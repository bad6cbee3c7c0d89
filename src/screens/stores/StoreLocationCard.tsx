import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/ListCard';
import {StoreHeader} from '../../components/StoreHeader';
import {Touchable} from '../../components/Touchable';
import {getStoreStreet} from '../../domain/storeLabels';
import {getCoordinates} from '../../domain/storeLocation';
import type {RootNavigation} from '../../types/navigation';
import type {Store} from '../../types/store';
import {MiniMap} from './MiniMap';
import {NavigateChip} from './NavigateChip';
import {useLocationText} from './useLocationText';

interface StoreLocationCardProps {
  store: Store;
}

export function StoreLocationCard({store}: StoreLocationCardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const locationText = useLocationText(store);
  const coordinates = getCoordinates(store);

  return (
    <ListCard>
      {coordinates && (
        <Touchable
          aria-label={t('map.show')}
          onPress={() => navigation.navigate('StoreMap', {storeId: store.id})}>
          <MiniMap destination={coordinates} pinColorHex={store.colorHex} />
        </Touchable>
      )}
      <StoreHeader
        store={store}
        subtitle={getStoreStreet(store) ?? locationText}>
        <NavigateChip store={store} />
      </StoreHeader>
    </ListCard>
  );
}
