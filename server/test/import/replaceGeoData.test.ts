import assert from 'node:assert/strict';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {it} from 'node:test';

import {createTemporaryDirectory} from '../../../dev/server/temporaryDirectory';
import {getPlaceIndexPath, getTileDirectory} from '../../src/geoData';
import {replaceGeoData} from '../../src/import/replaceGeoData';

function writeGeoData(directory: string, version: string) {
  writeFileSync(getPlaceIndexPath(directory), version);
  mkdirSync(path.join(getTileDirectory(directory), version), {recursive: true});
}

function readVersions(directory: string) {
  return [
    readFileSync(getPlaceIndexPath(directory), 'utf8'),
    ...readdirSync(getTileDirectory(directory)),
  ];
}

function createOutputDirectory() {
  const directory = createTemporaryDirectory();
  writeGeoData(directory, 'old');
  return directory;
}

async function buildNewData(workDirectory: string) {
  writeGeoData(workDirectory, 'new');
}

it('replaces the index and the tiles', async () => {
  const outputDirectory = createOutputDirectory();

  await replaceGeoData(outputDirectory, buildNewData);

  assert.deepEqual(readVersions(outputDirectory), ['new', 'new']);
});

it('keeps the previous data if the build fails', async () => {
  const outputDirectory = createOutputDirectory();

  const result = replaceGeoData(outputDirectory, async workDirectory => {
    await buildNewData(workDirectory);
    throw new Error('disk full');
  });

  await assert.rejects(result, /disk full/);
  assert.deepEqual(readVersions(outputDirectory), ['old', 'old']);
});

it('restores the previous tiles if the index cannot be moved', async () => {
  const outputDirectory = createOutputDirectory();

  const result = replaceGeoData(outputDirectory, async workDirectory => {
    await buildNewData(workDirectory);
    rmSync(getPlaceIndexPath(workDirectory));
  });

  await assert.rejects(result, /ENOENT/);
  assert.deepEqual(readVersions(outputDirectory), ['old', 'old']);
});

it('removes work directories and no other file', async () => {
  const outputDirectory = createOutputDirectory();
  mkdirSync(path.join(outputDirectory, '.import-osm-killed'));
  writeFileSync(path.join(outputDirectory, 'input.osm.pbf'), '');

  await replaceGeoData(outputDirectory, buildNewData);

  assert.deepEqual(readdirSync(outputDirectory).sort(), [
    'input.osm.pbf',
    'places.sqlite',
    'routing-tiles',
  ]);
});
