import type {Coordinates, Place, Route, TravelMode} from '@bonparat/contract';
import {useMemo, useState} from 'react';

import {useServices} from '../../../context/ServicesContext';
import {getCoordinates} from '../../../domain/storeLocation';
import type {Store} from '../../../types/store';
import {useBackendRequest, type BackendRequest} from '../useBackendRequest';
import {usePlaceSearch} from '../usePlaceSearch';
import {usePositionRequest, type PositionRequest} from '../usePositionRequest';

export interface Directions {
  position: Coordinates | null;
  positionRequest: PositionRequest;
  /** Runs only for a store without coordinates. */
  addressSearch: BackendRequest<Place[]>;
  /** The best result of `addressSearch`, which the shopper has not confirmed. */
  matchedPlace: Place | null;
  destination: Coordinates | null;
  routeRequest: BackendRequest<Route>;
}

/** Finds the shopper's position, then the destination, then the route between them. */
export function useDirections(store: Store, mode: TravelMode): Directions {
  const {routes} = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  // The tap on Navigate is what needs the permission, so the request starts at once.
  const positionRequest = usePositionRequest('locating', setPosition);

  // The position ranks the matches, so searching before it is known could move the pin later.
  const shouldSearch =
    getCoordinates(store) === null && positionRequest.status !== 'locating';
  const addressSearch = usePlaceSearch(
    shouldSearch ? store.address : null,
    position,
  );
  const matchedPlace = addressSearch.value?.[0] ?? null;

  const {lat, lng} = matchedPlace ?? store;
  const destination = useMemo(() => getCoordinates({lat, lng}), [lat, lng]);
  const sendRouteRequest = useMemo(() => {
    // Without a start point the backend would only return the destination.
    if (position === null || destination === null) {
      return null;
    }
    return (signal: AbortSignal) =>
      routes.getRoute({origin: position, destination, mode}, signal);
  }, [destination, mode, position, routes]);
  const routeRequest = useBackendRequest(sendRouteRequest, 0);

  return {
    position,
    positionRequest,
    addressSearch,
    matchedPlace,
    destination,
    routeRequest,
  };
}
