import type {Coordinates, Place} from '@bonparat/contract';

export interface PlaceService {
  /** Ranks by distance from `position`, if given. Rejects with a `BackendError`. */
  searchPlaces(
    query: string,
    position: Coordinates | null,
    signal: AbortSignal,
  ): Promise<Place[]>;
}
