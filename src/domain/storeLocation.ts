import {
  type Coordinates,
  MAX_PLACE_QUERY_LENGTH,
  MIN_PLACE_QUERY_LENGTH,
  type Place,
} from '@bonparat/contract';

import type {Store} from '../types/store';
import {normalizeWhitespace, truncateText} from './text';

export type StoreLocation = Pick<Store, 'address' | 'lat' | 'lng' | 'placeRef'>;

export const NO_LOCATION: StoreLocation = {
  address: null,
  lat: null,
  lng: null,
  placeRef: null,
};

export function getCoordinates({
  lat,
  lng,
}: Pick<Store, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** Returns the query to send for `text`, or null if `text` is too short to search. */
export function getPlaceQuery(text: string | null): string | null {
  const query = normalizeWhitespace(text ?? '');
  return query.length < MIN_PLACE_QUERY_LENGTH
    ? null
    : truncateText(query, MAX_PLACE_QUERY_LENGTH);
}

/** Whether `location` has coordinates, or an address that can be looked up. */
export function canNavigateTo(location: StoreLocation): boolean {
  return (
    getCoordinates(location) !== null ||
    getPlaceQuery(location.address) !== null
  );
}

export function getPlaceLocation({
  address,
  lat,
  lng,
  placeRef,
}: Place): StoreLocation {
  return {address: address || null, lat, lng, placeRef};
}

/** Returns null for a street or a house, whose name is the first part of its address. */
export function getShopName({name, address}: Place): string | null {
  return address.split(',')[0] === name ? null : name;
}
