import type {FastifyInstance} from 'fastify';

import {createTemporaryDirectory} from '../../../dev/server/temporaryDirectory';
import {
  buildTownPlaceIndex,
  buildTownRoutingTiles,
} from '../../../dev/server/townData';
import {buildApp} from '../../src/buildApp';
import {readSettings} from '../../src/settings';

const openApps: FastifyInstance[] = [];

export async function buildTownData() {
  const geoDataDirectory = createTemporaryDirectory();
  await buildTownPlaceIndex(geoDataDirectory);
  await buildTownRoutingTiles(geoDataDirectory);
  return geoDataDirectory;
}

/** Returns an app that does not listen, and the lines that it logs. */
export async function buildTestApp(environment: NodeJS.ProcessEnv = {}) {
  const logLines: string[] = [];
  const app = await buildApp(readSettings(environment), {
    write: line => logLines.push(line),
  });
  openApps.push(app);
  return {app, logLines};
}

/** An open app's recognition worker keeps the test process from exiting. */
export async function closeTestApps() {
  await Promise.all(openApps.splice(0).map(app => app.close()));
}
