import {placeListSchema} from '@bonparat/contract';

import type {PlaceService} from '../PlaceService';
import {requestBackend} from './requestBackend';

const SEARCH_TIMEOUT_MS = 8000;

export function createPlaceClient(baseUrl: string | null): PlaceService {
  return {
    searchPlaces: (query, position, signal) =>
      requestBackend(
        baseUrl,
        {
          url: '/places',
          params: {q: query, ...position},
          timeout: SEARCH_TIMEOUT_MS,
          signal,
        },
        placeListSchema,
      ),
  };
}
