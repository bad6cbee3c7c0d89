import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {buildPlaceIndex} from '../../server/src/import/buildPlaceIndex';
import {buildRoutingTiles} from '../../server/src/import/buildRoutingTiles';

const TOWN_DIRECTORY = path.join(__dirname, '../town');

export const TOWN_SOURCE_PATH = path.join(TOWN_DIRECTORY, 'pfandhausen.osm');

// osmium derives these two from the source. They are committed so that only Node is required.
export const TOWN_PBF_PATH = path.join(TOWN_DIRECTORY, 'pfandhausen.osm.pbf');
export const TOWN_PLACES_PATH = path.join(TOWN_DIRECTORY, 'places.geojsonseq');

export async function readTownFeatureLines(): Promise<string[]> {
  return (await readFile(TOWN_PLACES_PATH, 'utf8')).trimEnd().split('\n');
}

export async function buildTownPlaceIndex(
  geoDataDirectory: string,
): Promise<void> {
  await buildPlaceIndex(
    await readTownFeatureLines(),
    geoDataDirectory,
    () => {},
  );
}

export async function buildTownRoutingTiles(
  geoDataDirectory: string,
): Promise<void> {
  await buildRoutingTiles(TOWN_PBF_PATH, geoDataDirectory, () => {});
}
