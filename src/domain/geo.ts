import type {Coordinates} from '@bonparat/contract';
import polyline from '@mapbox/polyline';

// In Germany and Austria, three decimals are 111 m of latitude and about 70 m of longitude.
const COARSE_DECIMAL_COUNT = 3;

/** Rounds to about 100 m, which ranks branches without revealing a house. */
export function roundPosition({lat, lng}: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COARSE_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(COARSE_DECIMAL_COUNT)),
  };
}

export function decodePolyline(encodedPolyline: string): Coordinates[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({lat, lng}));
}
