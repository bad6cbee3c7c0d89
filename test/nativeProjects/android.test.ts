import path from 'node:path';

import appJson from '../../app.json';
import {COLORS} from '../../src/theme/colors';
import {listFiles, readText, readXml} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
// Names that start with abc_ belong to AppCompat.
const REFERENCE_PATTERN = /@[a-z]+\/(?!abc_)\w+/g;

const {manifest} = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = manifest.application;

/** Returns the references, as in `@color/page`, that the resource file defines. */
function getDefinedReferences(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return Object.entries(readXml(filePath).resources).flatMap(
    ([tag, elements]) => elements.map(element => `@${tag}/${element.name}`),
  );
}

function readResource(reference) {
  return readXml(`${RESOURCE_DIRECTORY}/${reference.slice(1)}.xml`);
}

describe.each(listFiles(MAIN_DIRECTORY, /\.xml$/))('%s', filePath => {
  it('parses', () => {
    expect(() => readXml(filePath)).not.toThrow();
  });

  it('refers only to resources that exist', () => {
    const definedReferences = listFiles(RESOURCE_DIRECTORY, /\.\w+$/).flatMap(
      getDefinedReferences,
    );
    const references = readText(filePath).match(REFERENCE_PATTERN) ?? [];

    expect(definedReferences).toEqual(expect.arrayContaining(references));
  });
});

it('requests only the permissions that the app uses', () => {
  const names = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it("removes Notifee's exact-alarm permission", () => {
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.SCHEDULE_EXACT_ALARM',
    node: 'remove',
  });
});

it('leaves cleartext traffic to the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

it('takes the Maps key from the build settings', () => {
  expect(application['meta-data']).toContainEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${googleMapsApiKey}',
  });
  expect(readText('android/app/build.gradle')).toContain(
    'manifestPlaceholders["googleMapsApiKey"] = buildSettings.googleMapsApiKey',
  );
});

it('backs up everything but the photos to the cloud', () => {
  const expectedRules = {exclude: [{domain: 'file', path: 'photos'}]};

  expect(application.allowBackup).toBe('true');
  expect(readResource(application.fullBackupContent)).toEqual({
    'full-backup-content': expectedRules,
  });
  expect(readResource(application.dataExtractionRules)).toEqual({
    'data-extraction-rules': {'cloud-backup': [expectedRules]},
  });
});

it('declares German and English', () => {
  expect(readResource(application.localeConfig)).toEqual({
    'locale-config': {locale: [{name: 'de'}, {name: 'en'}]},
  });
});

it('runs in portrait', () => {
  expect(application.activity[0].screenOrientation).toBe('portrait');
});

it('starts the component that app.json names', () => {
  expect(
    readText(`${MAIN_DIRECTORY}/java/app/bonparat/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appJson.name}"`);
});

it('draws the notification icon in white alone', () => {
  const {vector} = readResource('@drawable/ic_notification');

  expect(vector.group[0].path).toMatchObject([{fillColor: '#ffffff'}]);
});

it('keeps the notification icon from resource shrinking', () => {
  const {resources} = readResource('@raw/app_bonparat_keep');

  expect(resources.keep).toBe('@drawable/ic_notification');
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])("uses the %s theme's colours in %s", (colorScheme, directory) => {
  const {resources} = readXml(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`);
  const colors = Object.fromEntries(
    resources.color.map(color => [color.name, color['#text']]),
  );

  expect(COLORS[colorScheme]).toMatchObject(colors);
});
