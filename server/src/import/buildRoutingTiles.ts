import {readdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {getTileDirectory} from '../geoData';
import {createValhallaConfig} from '../routing/valhallaConfig';
import type {ReportProgress} from './progress';
import {runProgram} from './runProgram';

// The `valhalla` wrapper exits with 0 when a builder is killed, so the builders run directly.
const BINARY_DIRECTORY = path.join(
  path.dirname(require.resolve('@valhallajs/valhallajs')),
  process.platform,
  process.arch,
);

// The first one extracts the country borders, which decide access rules and the driving side.
const BUILDERS = ['valhalla_build_admins', 'valhalla_build_tiles'];

// Finished stages and errors, except the harmless one for each country that the input lacks.
const REPORTED_LOG_PATTERN = /\[(TIMING|ERROR)\](?!.*admin_access).*/;

/** Writes Valhalla's tiles for `pbfPath` into `geoDataDirectory`. */
export async function buildRoutingTiles(
  pbfPath: string,
  geoDataDirectory: string,
  reportProgress: ReportProgress,
): Promise<void> {
  reportProgress('Building routing tiles');
  const tileDirectory = getTileDirectory(geoDataDirectory);
  const config = createValhallaConfig(tileDirectory);
  config.logging = {type: 'std_out', color: false};
  config.mjolnir.admin = path.resolve(geoDataDirectory, 'borders.sqlite');
  const configPath = path.join(geoDataDirectory, 'valhalla.json');
  await writeFile(configPath, JSON.stringify(config));

  for (const builder of BUILDERS) {
    const logLines = runProgram(path.join(BINARY_DIRECTORY, builder), [
      `--config=${configPath}`,
      path.resolve(pbfPath),
    ]);
    for await (const line of logLines) {
      const message = REPORTED_LOG_PATTERN.exec(line)?.[0];
      if (message) {
        reportProgress(message);
      }
    }
  }
  const fileNames = await readdir(tileDirectory, {recursive: true});
  if (!fileNames.some(fileName => fileName.endsWith('.gph'))) {
    throw new Error(`${pbfPath} holds no routable road`);
  }
}
