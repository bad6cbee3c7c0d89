import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';

import {XMLParser} from 'fast-xml-parser';

import {getRepositoryPath} from '../../scripts/repositoryPath';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, path, isLeaf, isAttribute) =>
    !isAttribute && path.includes('.'),
});

export function hasFile(path) {
  return existsSync(getRepositoryPath(path));
}

export function readText(path) {
  return readFileSync(getRepositoryPath(path), 'utf8');
}

/** Throws on malformed XML. Child elements are arrays, and names lose their namespace prefix. */
export function readXml(path) {
  return xmlParser.parse(readText(path), true);
}

export function listFiles(directory, pattern) {
  return readdirSync(getRepositoryPath(directory), {recursive: true})
    .filter(name => pattern.test(name))
    .map(name => `${directory}/${name}`);
}

/** Runs a Node script and parses its output as JSON. */
export function runJsonCommand(...args) {
  return JSON.parse(
    execFileSync(process.execPath, args, {
      cwd: getRepositoryPath(),
      encoding: 'utf8',
    }),
  );
}
