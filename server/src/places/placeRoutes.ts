import {placeListSchema, placeQuerySchema} from '@bonparat/contract';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

import {HttpError} from '../HttpError';
import type {PlaceIndex} from './PlaceIndex';
import {searchPlaces} from './searchPlaces';

export async function placeRoutes(
  app: FastifyInstance,
  {placeIndex}: {placeIndex: PlaceIndex | null},
): Promise<void> {
  const schema = {
    querystring: placeQuerySchema,
    response: {200: placeListSchema},
  };

  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/places', {schema}, async request => {
      if (!placeIndex) {
        throw new HttpError(
          503,
          'search_unavailable',
          'This server has no place data',
        );
      }
      const {q, lat, lng} = request.query;
      const position =
        lat === undefined || lng === undefined ? null : {lat, lng};
      return searchPlaces(placeIndex, q, position);
    });
}
