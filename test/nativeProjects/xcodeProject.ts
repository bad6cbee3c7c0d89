import path from 'node:path';

import plist from 'plist';
import xcode from 'xcode';

import {getRepositoryPath} from '../../scripts/repositoryPath';
import {readText} from './projectFiles';

export const PROJECT_PATH = 'ios/Bonparat.xcodeproj/project.pbxproj';

const sections = xcode.project(getRepositoryPath(PROJECT_PATH)).parseSync().hash
  .project.objects;

export const objectsById = Object.assign({}, ...Object.values(sections));

function getObjects(isa) {
  return Object.values(objectsById).filter(object => object.isa === isa);
}

/** Returns the repository paths of a file reference, or of each localization in a variant group. */
function getFilePaths(id) {
  const object = objectsById[id];
  if (object.isa === 'PBXVariantGroup') {
    return object.children.flatMap(child => getFilePaths(child.value));
  }
  const group = getObjects('PBXGroup').find(({children}) =>
    children.some(child => child.value === id),
  );
  return [
    path.posix.join('ios', group?.path ?? '', object.path.replaceAll('"', '')),
  ];
}

export function getBuildPhasePaths(isa) {
  const [phase] = getObjects(isa);
  return phase.files.flatMap(file =>
    getFilePaths(objectsById[file.value].fileRef),
  );
}

/** Returns the value of `name` in each build configuration that sets it. */
export function getBuildSettingValues(name) {
  return getObjects('XCBuildConfiguration')
    .filter(({buildSettings}) => name in buildSettings)
    .map(({buildSettings}) => String(buildSettings[name]));
}

export function readPlist(fileName) {
  return plist.parse(readText(`ios/Bonparat/${fileName}`));
}
