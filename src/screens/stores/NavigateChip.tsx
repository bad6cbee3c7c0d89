import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {canNavigateTo} from '../../domain/storeLocation';
import type {RootNavigation} from '../../types/navigation';
import type {Store} from '../../types/store';
import {joinParts} from '../../utils/joinParts';

interface NavigateChipProps {
  store: Store;
  /** Completes the accessible name where a screen has several of these chips. */
  labelSuffix?: string;
}

/** Opens the map, or the form if the store has no location. */
export function NavigateChip({
  store,
  labelSuffix,
}: NavigateChipProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const canNavigate = canNavigateTo(store);
  const title = canNavigate ? t('map.navigate') : t('map.addLocation');

  function handlePress(): void {
    if (canNavigate) {
      navigation.navigate('StoreMap', {storeId: store.id});
    } else {
      navigation.navigate('StoreForm', {
        storeId: store.id,
        isAddingLocation: true,
      });
    }
  }

  return (
    <Chip
      title={title}
      label={joinParts([title, labelSuffix], ', ')}
      icon={canNavigate ? 'directions' : 'add-location-alt'}
      variant="action"
      onPress={handlePress}
    />
  );
}
