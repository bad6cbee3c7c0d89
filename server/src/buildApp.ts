import rateLimit from '@fastify/rate-limit';
import Fastify, {type FastifyInstance, LogController} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';

import {getPlaceIndexPath, getTileDirectory} from './geoData';
import {handleError} from './handleError';
import {HttpError} from './HttpError';
import {PlaceIndex} from './places/PlaceIndex';
import {placeRoutes} from './places/placeRoutes';
import {recognitionRoutes} from './recognition/recognitionRoutes';
import {loadRouter} from './routing/loadRouter';
import {routingRoutes} from './routing/routingRoutes';
import type {Settings} from './settings';

const REQUEST_TIMEOUT_MS = 60_000;

export async function buildApp(
  settings: Settings,
  logStream: {write(line: string): void} = process.stdout,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {stream: logStream},
    // Fastify's request log has the client address and the URL with its search text and coordinates.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Fastify's own 503 during shutdown bypasses the error handler and has no `code`.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No such endpoint');
  });
  app.addHook(
    'onResponse',
    async ({log, method, routeOptions}, {statusCode, elapsedTime}) => {
      log.info(
        {
          method,
          route: routeOptions.url,
          statusCode,
          durationMs: Math.round(elapsedTime),
        },
        'request completed',
      );
    },
  );
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
  });

  const {geoDataDirectory} = settings;
  if (!geoDataDirectory) {
    app.log.warn(
      'GEO_DATA_DIRECTORY is not set: search and routing are disabled',
    );
  }
  const placeIndex = geoDataDirectory
    ? new PlaceIndex(getPlaceIndexPath(geoDataDirectory))
    : null;
  const router = geoDataDirectory
    ? await loadRouter(getTileDirectory(geoDataDirectory), app.log)
    : null;
  app.addHook('onClose', async () => placeIndex?.close());

  app.get('/health', {logLevel: 'warn', config: {rateLimit: false}}, () => ({
    status: 'ok',
    hasPlaceSearch: placeIndex !== null,
    hasRouting: router !== null,
  }));
  app.register(placeRoutes, {placeIndex});
  app.register(routingRoutes, {router});
  app.register(recognitionRoutes);
  return app;
}
