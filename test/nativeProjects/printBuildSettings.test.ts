import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {getRepositoryPath} from '../../scripts/repositoryPath';

/** Runs the script in a directory whose build-config.json holds `configText`, or is missing. */
function runScript(configText) {
  const directory = mkdtempSync(path.join(tmpdir(), 'build-settings-'));
  if (configText !== undefined) {
    writeFileSync(path.join(directory, 'build-config.json'), configText);
  }
  const result = spawnSync(
    getRepositoryPath('node_modules/.bin/tsx'),
    [getRepositoryPath('scripts/printBuildSettings.ts')],
    {cwd: directory, encoding: 'utf8'},
  );
  rmSync(directory, {recursive: true});
  return result;
}

it('prints the defaults without the file', () => {
  expect(JSON.parse(runScript().stdout)).toEqual({
    backendUrl: null,
    googleMapsApiKey: null,
  });
});

it('prints the settings of the file', () => {
  const settings = {
    backendUrl: 'https://api.example.org',
    googleMapsApiKey: 'key',
  };

  expect(JSON.parse(runScript(JSON.stringify(settings)).stdout)).toEqual(
    settings,
  );
});

it.each([
  [
    'a cleartext URL',
    '{"backendUrl": "http://example.org"}',
    'must be an https URL',
  ],
  ['a misspelled key', '{"backendURL": "https://example.org"}', 'backendURL'],
  ['a blank Maps key', '{"googleMapsApiKey": " "}', 'googleMapsApiKey'],
  ['malformed JSON', '{', 'SyntaxError'],
])('fails the build on %s', (description, configText, expectedMessage) => {
  const {status, stderr} = runScript(configText);

  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
});
