import type {Coordinates, Route, TravelMode} from '@bonparat/contract';

export interface RouteRequest {
  origin: Coordinates | null;
  destination: Coordinates;
  mode: TravelMode;
}

export interface RouteService {
  /** Rejects with a `BackendError`, whose reason is `notFound` if no route exists. */
  getRoute(request: RouteRequest, signal: AbortSignal): Promise<Route>;
}
