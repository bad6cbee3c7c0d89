import type {Coordinates, Place} from '@bonparat/contract';
import {useMemo} from 'react';

import {useServices} from '../../context/ServicesContext';
import {roundPosition} from '../../domain/geo';
import {getPlaceQuery} from '../../domain/storeLocation';
import {useBackendRequest, type BackendRequest} from './useBackendRequest';

const DEBOUNCE_MS = 300;

/** Searches for `text` near the rounded `position`. An empty result is the failure `notFound`. */
export function usePlaceSearch(
  text: string | null,
  position: Coordinates | null,
): BackendRequest<Place[]> {
  const {places} = useServices();
  const query = getPlaceQuery(text);
  const sendRequest = useMemo(() => {
    if (query === null) {
      return null;
    }
    return (signal: AbortSignal) =>
      places.searchPlaces(query, position && roundPosition(position), signal);
  }, [places, position, query]);
  const search = useBackendRequest(sendRequest, DEBOUNCE_MS);

  return search.value?.length === 0
    ? {...search, value: null, failure: 'notFound'}
    : search;
}
