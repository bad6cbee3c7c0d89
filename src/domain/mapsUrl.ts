import type {TravelMode} from '@bonparat/contract';

import type {Store} from '../types/store';
import {getCoordinates} from './storeLocation';

// Apple documents no flag for cycling. Without a flag, Maps uses its user's preferred mode.
const APPLE_MODE_PARAMETERS: Record<TravelMode, string> = {
  walking: '&dirflg=w',
  cycling: '',
  driving: '&dirflg=d',
};

/** Returns the coordinates, always with a decimal point, or else the encoded address. */
function encodeDestination(store: Store): string {
  const coordinates = getCoordinates(store);
  return coordinates === null
    ? encodeURIComponent(store.address ?? '')
    : `${coordinates.lat.toFixed(6)},${coordinates.lng.toFixed(6)}`;
}

export function createAppleMapsUrl(store: Store, mode: TravelMode): string {
  const destination = encodeDestination(store);
  return `https://maps.apple.com/?daddr=${destination}${APPLE_MODE_PARAMETERS[mode]}`;
}

/** Returns the `geo:` URI that Android offers to every installed maps app. It has no travel mode. */
export function createGeoUri(store: Store): string {
  const destination = encodeDestination(store);
  if (getCoordinates(store) === null) {
    return `geo:0,0?q=${destination}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(store.name.replace(/[()]/g, ''));
  return `geo:${destination}?q=${destination}(${label})`;
}
