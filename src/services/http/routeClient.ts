import {routeSchema} from '@bonparat/contract';

import type {RouteRequest, RouteService} from '../RouteService';
import {requestBackend} from './requestBackend';

const ROUTE_TIMEOUT_MS = 15_000;

export function createRouteClient(baseUrl: string | null): RouteService {
  return {
    getRoute: ({origin, destination, mode}: RouteRequest, signal) =>
      requestBackend(
        baseUrl,
        {
          url: '/route',
          params: {
            fromLat: origin?.lat,
            fromLng: origin?.lng,
            toLat: destination.lat,
            toLng: destination.lng,
            mode,
          },
          timeout: ROUTE_TIMEOUT_MS,
          signal,
        },
        routeSchema,
      ),
  };
}
