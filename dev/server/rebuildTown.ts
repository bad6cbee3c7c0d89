import {execFileSync} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {Readable} from 'node:stream';

import {exportPlaces} from '../../server/src/import/exportPlaces';
import {runMain} from '../../server/src/runMain';
import {createTemporaryDirectory} from './temporaryDirectory';
import {TOWN_PBF_PATH, TOWN_PLACES_PATH, TOWN_SOURCE_PATH} from './townData';

runMain(async () => {
  execFileSync('osmium', [
    'sort',
    '--overwrite',
    `--output=${TOWN_PBF_PATH}`,
    TOWN_SOURCE_PATH,
  ]);
  const featureLines = await Readable.from(
    exportPlaces(TOWN_PBF_PATH, createTemporaryDirectory()),
  ).toArray();
  await writeFile(TOWN_PLACES_PATH, `${featureLines.join('\n')}\n`);
});
