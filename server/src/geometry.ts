export interface Coordinates {
  lat: number;
  lng: number;
}

export const METERS_PER_DEGREE = 111_195;

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns the equirectangular distance, which is accurate enough to rank places. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const eastDegrees = (to.lng - from.lng) * getLongitudeScale(from.lat);
  return Math.hypot(to.lat - from.lat, eastDegrees) * METERS_PER_DEGREE;
}
