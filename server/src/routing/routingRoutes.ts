import {routeQuerySchema, routeSchema} from '@bonparat/contract';
import polyline from '@mapbox/polyline';
import type {Actor} from '@valhallajs/valhallajs';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

import {HttpError} from '../HttpError';
import {findRoute} from './findRoute';

export async function routingRoutes(
  app: FastifyInstance,
  {router}: {router: Actor | null},
): Promise<void> {
  const schema = {querystring: routeQuerySchema, response: {200: routeSchema}};

  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/route', {schema}, async request => {
      const {fromLat, fromLng, toLat, toLng, mode} = request.query;
      if (fromLat === undefined || fromLng === undefined) {
        return {
          distanceMeters: null,
          durationSeconds: null,
          polyline: polyline.encode([[toLat, toLng]]),
        };
      }
      if (!router) {
        throw new HttpError(
          503,
          'routing_unavailable',
          'This server has no routing engine or data',
        );
      }
      const route = await findRoute(router, {
        origin: {lat: fromLat, lng: fromLng},
        destination: {lat: toLat, lng: toLng},
        mode,
      });
      if (!route) {
        throw new HttpError(
          404,
          'no_route',
          `No ${mode} route connects the two points`,
        );
      }
      return route;
    });
}
