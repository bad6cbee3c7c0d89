import type {Place} from '@bonparat/contract';

import type {Coordinates} from '../types/geometry';

export interface PlaceService {
  /** Ranks by distance from `position`, if given. Rejects with a `BackendError`. */
  searchPlaces(
    query: string,
    position: Coordinates | null,
    signal: AbortSignal,
  ): Promise<Place[]>;
}
