import {
  type Coordinates,
  getDistanceMeters,
  getLongitudeScale,
  METERS_PER_DEGREE,
} from '@bonparat/contract';

import type {Size} from '../types/geometry';
import type {MapContent} from '../types/map';

// Leaves room for the pin, which rises above its coordinates.
const EDGE_PADDING_DP = 56;
const MIN_METERS_PER_DP = 1.5;
const MAX_UNROUTED_DISTANCE_METERS = 50_000;

export interface MapViewport {
  center: Coordinates;
  size: Size;
  metersPerDp: number;
  /** The degrees of latitude between the top and bottom edges. */
  latSpan: number;
  /** The degrees of longitude between the left and right edges. */
  lngSpan: number;
}

/** Leaves out a distant position that no route connects, so that the store's surroundings stay legible. */
function getPointsToFit({
  destination,
  position,
  routePoints,
}: MapContent): Coordinates[] {
  const points = [destination, ...routePoints];
  const includesPosition =
    position !== null &&
    (routePoints.length > 0 ||
      getDistanceMeters(position, destination) <= MAX_UNROUTED_DISTANCE_METERS);
  return includesPosition ? [...points, position] : points;
}

// Spreading the points of a long route into Math.min could exceed the argument limit.
function getExtent(values: number[]): {middle: number; span: number} {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return {middle: (min + max) / 2, span: max - min};
}

function subtractPadding(lengthDp: number): number {
  return Math.max(lengthDp - 2 * EDGE_PADDING_DP, lengthDp / 3);
}

/** Returns the closest north-up viewport of `size` that shows `content`. */
export function fitViewport(content: MapContent, size: Size): MapViewport {
  const points = getPointsToFit(content);
  const latExtent = getExtent(points.map(({lat}) => lat));
  const lngExtent = getExtent(points.map(({lng}) => lng));
  const metersPerLngDegree =
    METERS_PER_DEGREE * getLongitudeScale(latExtent.middle);
  const heightMeters = latExtent.span * METERS_PER_DEGREE;
  const widthMeters = lngExtent.span * metersPerLngDegree;
  const metersPerDp = Math.max(
    MIN_METERS_PER_DP,
    heightMeters / subtractPadding(size.height),
    widthMeters / subtractPadding(size.width),
  );
  return {
    center: {lat: latExtent.middle, lng: lngExtent.middle},
    size,
    metersPerDp,
    latSpan: (size.height * metersPerDp) / METERS_PER_DEGREE,
    lngSpan: (size.width * metersPerDp) / metersPerLngDegree,
  };
}

/** Returns the offset in dp from the top left corner of the viewport. */
export function projectCoordinates(
  {lat, lng}: Coordinates,
  {center, size, latSpan, lngSpan}: MapViewport,
): {x: number; y: number} {
  return {
    x: size.width * (0.5 + (lng - center.lng) / lngSpan),
    y: size.height * (0.5 - (lat - center.lat) / latSpan),
  };
}

/** Returns the smallest of 1, 2, 5, 10, 20, 50 and so on that is at least `minMeters`. */
export function getScaleMeters(minMeters: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minMeters));
  const factor = [1, 2, 5].find(step => step * magnitude >= minMeters) ?? 10;
  return factor * magnitude;
}
