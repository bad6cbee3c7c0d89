import {existsSync, renameSync} from 'node:fs';
import {mkdir, mkdtemp, readdir, rm} from 'node:fs/promises';
import path from 'node:path';

import {getPlaceIndexPath, getTileDirectory} from '../geoData';

const WORK_DIRECTORY_PREFIX = '.import-osm-';

async function removeWorkDirectories(outputDirectory: string): Promise<void> {
  for (const name of await readdir(outputDirectory)) {
    if (name.startsWith(WORK_DIRECTORY_PREFIX)) {
      await rm(path.join(outputDirectory, name), {recursive: true});
    }
  }
}

/** Performs every rename, or undoes the completed ones if one fails. */
function renameAll(renames: [string, string][]): void {
  const completedRenames: [string, string][] = [];
  try {
    for (const [source, target] of renames) {
      renameSync(source, target);
      completedRenames.unshift([source, target]);
    }
  } catch (error) {
    for (const [source, target] of completedRenames) {
      renameSync(target, source);
    }
    throw error;
  }
}

/** Lets `build` write into a work directory, and moves its data to `outputDirectory` on success. */
export async function replaceGeoData(
  outputDirectory: string,
  build: (workDirectory: string) => Promise<void>,
): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  // A killed import leaves its work directory behind.
  await removeWorkDirectories(outputDirectory);
  // Inside the output directory, because a rename cannot cross file systems.
  const workDirectory = await mkdtemp(
    path.resolve(outputDirectory, WORK_DIRECTORY_PREFIX),
  );
  try {
    await build(workDirectory);
    const tileDirectory = getTileDirectory(outputDirectory);
    const renames: [string, string][] = [
      [getTileDirectory(workDirectory), tileDirectory],
      [getPlaceIndexPath(workDirectory), getPlaceIndexPath(outputDirectory)],
    ];
    if (existsSync(tileDirectory)) {
      renames.unshift([tileDirectory, path.join(workDirectory, 'old-tiles')]);
    }
    renameAll(renames);
  } finally {
    await rm(workDirectory, {recursive: true, force: true});
  }
}
