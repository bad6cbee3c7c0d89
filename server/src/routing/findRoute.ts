import type {Coordinates, Route, TravelMode} from '@bonparat/contract';
import type {Actor, Query} from '@valhallajs/valhallajs';
import {z} from 'zod';

interface RouteRequest {
  origin: Coordinates;
  destination: Coordinates;
  mode: TravelMode;
}

const COSTING_BY_MODE: Record<TravelMode, string> = {
  walking: 'pedestrian',
  cycling: 'bicycle',
  driving: 'auto',
};

// By default Valhalla moves a point to a road up to 35 km away and reports success.
const MAX_SNAP_DISTANCE_METERS = 500;
// Skips road fragments that connect to fewer nodes, such as an isolated car park.
const MIN_REACHABLE_NODE_COUNT = 100;

const NO_ROUTE_ERROR_CODES = {
  distanceLimitExceeded: 154,
  unconnectedRegions: 170,
  noRoadNearPoint: 171,
  noPath: 442,
};

const noRouteErrorSchema = z.object({code: z.enum(NO_ROUTE_ERROR_CODES)});

const responseSchema = z.object({
  routes: z
    .array(
      z.object({
        distance: z.number(),
        duration: z.number(),
        geometry: z.string(),
      }),
    )
    .nonempty(),
});

export function buildValhallaQuery({
  origin,
  destination,
  mode,
}: RouteRequest): Query {
  return {
    locations: [origin, destination].map(({lat, lng}) => ({
      lat,
      lon: lng,
      search_cutoff: MAX_SNAP_DISTANCE_METERS,
      minimum_reachability: MIN_REACHABLE_NODE_COUNT,
    })),
    costing: COSTING_BY_MODE[mode],
    directions_type: 'none',
    // Only the OSRM format honours `shape_format`.
    format: 'osrm',
    shape_format: 'polyline5',
  };
}

/** Returns null if no route exists or a point is outside the data. */
export async function findRoute(
  router: Actor,
  request: RouteRequest,
): Promise<Route | null> {
  try {
    const response = await router.route(buildValhallaQuery(request));
    const [route] = responseSchema.parse(response).routes;
    return {
      distanceMeters: Math.round(route.distance),
      durationSeconds: Math.round(route.duration),
      polyline: route.geometry,
    };
  } catch (error) {
    if (noRouteErrorSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}
