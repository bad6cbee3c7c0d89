import {version} from '../../package.json';
import {readText} from './projectFiles';
import {getBuildSettingValues} from './xcodeProject';

function getGradleValue(name) {
  return readText('android/app/build.gradle').match(
    new RegExp(`${name} = "?([\\w.]+)`),
  )[1];
}

it("has package.json's version on Android", () => {
  expect(getGradleValue('versionName')).toBe(version);
});

it.each([
  ['MARKETING_VERSION', 'versionName'],
  ['CURRENT_PROJECT_VERSION', 'versionCode'],
  ['PRODUCT_BUNDLE_IDENTIFIER', 'applicationId'],
])(
  "sets %s to Android's %s in both iOS configurations",
  (xcodeName, gradleName) => {
    const expected = getGradleValue(gradleName);

    expect(getBuildSettingValues(xcodeName)).toEqual([expected, expected]);
  },
);
