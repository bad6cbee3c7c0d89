import {dependencies} from '../../package.json';
import {hasFile, listFiles, readXml, runJsonCommand} from './projectFiles';

const reactNativeConfig = runJsonCommand(
  'node_modules/react-native/cli.js',
  'config',
);

function getLinkedPackageNames(platform) {
  const {modules} = runJsonCommand(
    'node_modules/expo/bin/autolinking',
    'resolve',
    `--platform=${platform === 'ios' ? 'apple' : platform}`,
    '--json',
  );
  return [
    ...modules.map(expoModule => expoModule.packageName),
    ...Object.values(reactNativeConfig.dependencies)
      .filter(library => library.platforms[platform])
      .map(library => library.name),
  ];
}

function getPermissionNames(manifestPath) {
  const permissions = readXml(manifestPath).manifest['uses-permission'] ?? [];
  return permissions.map(permission => permission.name);
}

it.each(['android', 'ios'])(
  'links every dependency that has %s code',
  platform => {
    const nativePackageNames = Object.keys(dependencies).filter(name =>
      (platform === 'ios' ? ['ios', 'apple'] : ['android']).some(directory =>
        hasFile(`node_modules/${name}/${directory}`),
      ),
    );

    expect(nativePackageNames).toContain('expo-brightness');
    expect(getLinkedPackageNames(platform)).toEqual(
      expect.arrayContaining(nativePackageNames),
    );
  },
);

it("declares or removes each permission in a linked library's source manifest", () => {
  const libraryPermissionNames = getLinkedPackageNames('android')
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(hasFile)
    .flatMap(directory => listFiles(directory, /^AndroidManifest\w*\.xml$/))
    .flatMap(getPermissionNames);

  expect(libraryPermissionNames).toContain('android.permission.VIBRATE');
  expect(
    getPermissionNames('android/app/src/main/AndroidManifest.xml'),
  ).toEqual(expect.arrayContaining(libraryPermissionNames));
});
