import {statSync} from 'node:fs';

import {buildPlaceIndex} from './buildPlaceIndex';
import {buildRoutingTiles} from './buildRoutingTiles';
import {exportPlaces} from './exportPlaces';
import type {ReportProgress} from './progress';
import {replaceGeoData} from './replaceGeoData';

/** Builds the place index and the routing tiles. On failure, `outputDirectory` keeps its data. */
export async function importOsm(
  pbfPath: string,
  outputDirectory: string,
  reportProgress: ReportProgress,
): Promise<void> {
  if (!statSync(pbfPath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`INPUT_PBF must be a file, received "${pbfPath}"`);
  }
  await replaceGeoData(outputDirectory, async workDirectory => {
    await buildPlaceIndex(
      exportPlaces(pbfPath, workDirectory),
      workDirectory,
      reportProgress,
    );
    await buildRoutingTiles(pbfPath, workDirectory, reportProgress);
  });
}
