import {rm} from 'node:fs/promises';
import path from 'node:path';

import {getPlaceIndexPath} from '../geoData';
import {parseFeature} from './parseFeature';
import {createProgressCounter, type ReportProgress} from './progress';
import {StagingDatabase} from './StagingDatabase';
import {writePlaceIndex} from './writePlaceIndex';

/** Writes the place index into `geoDataDirectory` from the lines of `exportPlaces`. */
export async function buildPlaceIndex(
  featureLines: AsyncIterable<string> | Iterable<string>,
  geoDataDirectory: string,
  reportProgress: ReportProgress,
): Promise<void> {
  const stagingPath = path.join(geoDataDirectory, 'staging.sqlite');
  const staging = new StagingDatabase(stagingPath);
  try {
    const countFeature = createProgressCounter(
      'Reading shops, streets and addresses',
      reportProgress,
    );
    for await (const line of featureLines) {
      parseFeature(line).forEach(point => staging.addPoint(point));
      countFeature();
    }
    staging.completeAddresses(reportProgress);
    writePlaceIndex(
      getPlaceIndexPath(geoDataDirectory),
      {places: staging.readPlaces(), houses: staging.readHouses()},
      reportProgress,
    );
  } finally {
    staging.close();
    await rm(stagingPath);
  }
}
