import path from 'node:path';

import {SHOP_TYPES, STREET_TYPES} from './parseFeature';
import {runProgram} from './runProgram';

/** Yields the shops, streets and addresses of `pbfPath` as one GeoJSON feature a line. */
export async function* exportPlaces(
  pbfPath: string,
  workDirectory: string,
): AsyncGenerator<string> {
  // `osmium export` reads its input twice, so the two commands cannot share a pipe.
  const filteredPath = path.join(workDirectory, 'places.osm.pbf');
  yield* runProgram('osmium', [
    'tags-filter',
    '--remove-tags',
    '--input-format=pbf',
    `--output=${filteredPath}`,
    path.resolve(pbfPath),
    `shop=${SHOP_TYPES.join(',')}`,
    `w/highway=${STREET_TYPES.join(',')}`,
    'addr:housenumber',
  ]);
  yield* runProgram('osmium', [
    'export',
    `--config=${path.join(__dirname, 'osmiumExport.json')}`,
    '--output-format=geojsonseq',
    filteredPath,
  ]);
}
