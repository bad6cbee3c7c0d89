// Needs osmium-tool, so it runs in `npm run test:import --workspace server`, not in `npm test`.
import assert from 'node:assert/strict';
import {execFileSync, spawnSync} from 'node:child_process';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Readable} from 'node:stream';
import {it} from 'node:test';

import {startServerProcess} from '../../../bench/support/serverProcess';
import {createTemporaryDirectory} from '../../../dev/server/temporaryDirectory';
import {
  readTownFeatureLines,
  TOWN_PBF_PATH,
  TOWN_SOURCE_PATH,
} from '../../../dev/server/townData';
import {SAMPLE_SHOPS, SHOPPER_POSITION} from '../../../dev/town/landmarks';
import {getPlaceIndexPath} from '../../src/geoData';
import {exportPlaces} from '../../src/import/exportPlaces';
import {buildTownData} from '../support/testApp';

const STALE_MESSAGE = 'run "npm run build:town --workspace server"';

function convertToOpl(osmPath: string) {
  return execFileSync('osmium', ['sort', '--output-format=opl', osmPath], {
    encoding: 'utf8',
  });
}

/** Versions of osmium print the same coordinate with different digits after the seventh. */
function parseRounded(featureLine: string) {
  return JSON.parse(featureLine, (_key, value) =>
    typeof value === 'number' ? value.toFixed(7) : value,
  );
}

function convertTownToPbf(...filters: string[]) {
  const command = filters.length > 0 ? 'tags-filter' : 'sort';
  return execFileSync('osmium', [
    command,
    '--output-format=pbf',
    TOWN_SOURCE_PATH,
    ...filters,
  ]);
}

function runImport(pbf: Buffer, outputDirectory: string) {
  const pbfPath = path.join(createTemporaryDirectory(), 'input.osm.pbf');
  writeFileSync(pbfPath, pbf);
  return spawnSync(
    'npm',
    ['run', 'import-osm', '--', pbfPath, outputDirectory],
    {
      cwd: path.join(__dirname, '../../..'),
      encoding: 'utf8',
    },
  );
}

it('has a committed .osm.pbf that equals the source', () => {
  assert.equal(
    convertToOpl(TOWN_PBF_PATH),
    convertToOpl(TOWN_SOURCE_PATH),
    STALE_MESSAGE,
  );
});

it('has committed places that equal the export of the .osm.pbf', async () => {
  const exportedLines = await Readable.from(
    exportPlaces(TOWN_PBF_PATH, createTemporaryDirectory()),
  ).toArray();
  const committedLines = await readTownFeatureLines();

  assert.deepEqual(
    committedLines.map(parseRounded),
    exportedLines.map(parseRounded),
    STALE_MESSAGE,
  );
});

it('serves a search and a route from an import of the source', async context => {
  const outputDirectory = path.join(createTemporaryDirectory(), 'geo data');
  const {status, stderr} = runImport(convertTownToPbf(), outputDirectory);
  assert.equal(status, 0, stderr);
  const {url, stop} = await startServerProcess({
    GEO_DATA_DIRECTORY: outputDirectory,
  });
  context.after(stop);

  const [shop] = await (await fetch(`${url}/places?q=rewe+musterstr`)).json();
  const origin = `fromLat=${SHOPPER_POSITION.lat}&fromLng=${SHOPPER_POSITION.lng}`;
  const route = await (
    await fetch(`${url}/route?${origin}&toLat=${shop.lat}&toLng=${shop.lng}`)
  ).json();

  assert.deepEqual(shop, SAMPLE_SHOPS[0]);
  assert.ok(route.distanceMeters > 800 && route.distanceMeters < 1200);
});

for (const [description, createPbf, errorPattern] of [
  [
    'is truncated',
    () => convertTownToPbf().subarray(0, 2000),
    /osmium exited with/,
  ],
  [
    'has no roads',
    () => convertTownToPbf('shop'),
    /valhalla_build_tiles exited|no routable road/,
  ],
] as const) {
  it(`fails and keeps the previous data if the input ${description}`, async () => {
    const outputDirectory = await buildTownData();
    const readOutput = () => [
      readdirSync(outputDirectory, {recursive: true}),
      readFileSync(getPlaceIndexPath(outputDirectory)),
    ];
    const previousOutput = readOutput();

    const {status, stderr} = runImport(createPbf(), outputDirectory);

    assert.equal(status, 1);
    assert.match(stderr, errorPattern);
    assert.deepEqual(readOutput(), previousOutput);
  });
}
