import type {Place} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';

import {AS_USER_INPUT} from '../../../components/useFormField';
import {
  createNewStoreValues,
  type StoreFormValues,
} from '../../../domain/storeForm';
import {
  getCoordinates,
  getPlaceLocation,
  getShopName,
  NO_LOCATION,
  type StoreLocation,
} from '../../../domain/storeLocation';
import {CurrentLocationButton} from './CurrentLocationButton';
import {PinnedLocation} from './PinnedLocation';
import {PlaceSearch} from './PlaceSearch';
import {useStoreField} from './useStoreField';

interface LocationFieldProps {
  onSearchFocusChange(isFocused: boolean): void;
}

export function LocationField({
  onSearchFocusChange,
}: LocationFieldProps): ReactNode {
  const {getFieldState, getValues, setValue, trigger} =
    useFormContext<StoreFormValues>();
  const {value: location, error, onChange} = useStoreField('location');
  const coordinates = getCoordinates(location);

  function handleChangeAddress(text: string): void {
    onChange({...location, address: text || null});
  }

  function pinLocation(pinnedLocation: StoreLocation): void {
    onChange(pinnedLocation);
    // This is the last field, so a skipped name must now say why Save is disabled.
    trigger('name');
  }

  function fillEmptyName(shopName: string): void {
    const {name, color} = createNewStoreValues(shopName, getValues('color'));
    setValue('name', name, AS_USER_INPUT);
    if (!getFieldState('color').isDirty) {
      setValue('color', color, AS_USER_INPUT);
    }
  }

  function handleSelectPlace(place: Place): void {
    const shopName = getShopName(place);
    if (shopName !== null && getValues('name').trim() === '') {
      fillEmptyName(shopName);
    }
    pinLocation(getPlaceLocation(place));
  }

  if (coordinates !== null) {
    return (
      <PinnedLocation
        location={location}
        coordinates={coordinates}
        error={error}
        onChangeAddress={handleChangeAddress}
        onRemove={() => onChange(NO_LOCATION)}
      />
    );
  }
  return (
    <>
      <PlaceSearch
        text={location.address ?? ''}
        error={error}
        onChangeText={handleChangeAddress}
        onFocusChange={onSearchFocusChange}
        onSelect={handleSelectPlace}
      />
      <CurrentLocationButton
        onPosition={position =>
          pinLocation({...location, ...position, placeRef: null})
        }
      />
    </>
  );
}
