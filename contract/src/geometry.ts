export interface Coordinates {
  lat: number;
  lng: number;
}

export const METERS_PER_DEGREE = 111_195;

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns the equirectangular distance, which is within 1% across Germany and Austria. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const eastDegrees =
    (to.lng - from.lng) * getLongitudeScale((from.lat + to.lat) / 2);
  return Math.hypot(to.lat - from.lat, eastDegrees) * METERS_PER_DEGREE;
}
