import polyline from '@mapbox/polyline';

import type {Coordinates} from '../types/geometry';

export const METERS_PER_LATITUDE_DEGREE = 111_195;

// In Germany and Austria, three decimals are 111 m of latitude and about 70 m of longitude.
const COARSE_DECIMAL_COUNT = 3;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the equirectangular distance, which is within 1% across Germany and Austria. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return Math.hypot(
    (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
    (to.lng - from.lng) * getMetersPerLongitudeDegree((from.lat + to.lat) / 2),
  );
}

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
