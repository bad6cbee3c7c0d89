import type {TravelMode} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {AppButton} from '../../../components/AppButton';
import {showToast} from '../../../components/Toast';
import {useServices} from '../../../context/ServicesContext';
import {createAppleMapsUrl, createGeoUri} from '../../../domain/mapsUrl';
import type {Store} from '../../../types/store';

interface MapsAppButtonProps {
  store: Store;
  mode: TravelMode;
}

/** Hands the store's own coordinates or address to the maps app, never an unconfirmed match. */
export function MapsAppButton({store, mode}: MapsAppButtonProps): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();

  async function handlePress(): Promise<void> {
    try {
      await links.openUrl(
        Platform.OS === 'ios'
          ? createAppleMapsUrl(store, mode)
          : createGeoUri(store),
      );
    } catch {
      showToast({message: t('map.noMapsApp'), isError: true});
    }
  }

  return (
    <AppButton
      title={t('map.openInMapsApp')}
      icon="open-in-new"
      onPress={handlePress}
    />
  );
}
