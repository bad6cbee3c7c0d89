import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const directories: string[] = [];

process.once('exit', () => {
  directories.forEach(directory =>
    rmSync(directory, {recursive: true, force: true}),
  );
});

/** Creates an empty directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'bonparat-'));
  directories.push(directory);
  return directory;
}
