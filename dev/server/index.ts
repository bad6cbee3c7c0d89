import cors from '@fastify/cors';

import {buildApp} from '../../server/src/buildApp';
import {runMain} from '../../server/src/runMain';
import {readSettings} from '../../server/src/settings';
import {startServer} from '../../server/src/startServer';
import {createTemporaryDirectory} from './temporaryDirectory';
import {buildTownPlaceIndex, buildTownRoutingTiles} from './townData';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

runMain(async () => {
  const geoDataDirectory = createTemporaryDirectory();
  await buildTownPlaceIndex(geoDataDirectory);
  // Valhalla has no build for Windows or Intel Macs, where the other endpoints still work.
  await buildTownRoutingTiles(geoDataDirectory).catch((error: Error) =>
    console.warn(`Routing tiles were not built: ${error.message}`),
  );

  const settings = readSettings({
    PORT: process.env.PORT,
    GEO_DATA_DIRECTORY: geoDataDirectory,
    // All end-to-end tests share one client address.
    RATE_LIMIT_PER_MINUTE: '1000000',
  });
  const app = await buildApp(settings);
  app.register(cors, {origin: LOOPBACK_ORIGIN_PATTERN});
  await startServer(app, settings);
});
