import {useTranslation} from 'react-i18next';

import {getCoordinates, type StoreLocation} from '../../domain/storeLocation';

/** Returns the address, or says what `location` has instead. */
export function useLocationText(location: StoreLocation): string {
  const {t} = useTranslation();
  if (location.address) {
    return location.address;
  }
  return getCoordinates(location) === null
    ? t('stores.location.none')
    : t('stores.location.pinned');
}
