import path from 'node:path';

import sharp from 'sharp';

import appJson from '../../app.json';
import {getRepositoryPath} from '../../scripts/repositoryPath';
import {COLORS} from '../../src/theme/colors';
import {hasFile, listFiles, readText} from './projectFiles';
import {
  getBuildPhasePaths,
  getBuildSettingValues,
  objectsById,
  PROJECT_PATH,
  readPlist,
} from './xcodeProject';

const CATALOG_DIRECTORY = 'ios/Bonparat/Images.xcassets';
const SCHEME_PATH =
  'ios/Bonparat.xcodeproj/xcshareddata/xcschemes/Bonparat.xcscheme';

const info = readPlist('Info.plist');
const permissionKeys = Object.keys(info).filter(key =>
  key.endsWith('UsageDescription'),
);

it.each([PROJECT_PATH, SCHEME_PATH])(
  '%s refers only to objects that exist',
  filePath => {
    const ids = readText(filePath).match(/\b[0-9A-F]{24}\b/g);

    expect(ids.filter(id => !(id in objectsById))).toEqual([]);
  },
);

it('compiles every source file', () => {
  expect(getBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
    listFiles('ios/Bonparat', /\.(m|swift)$/).sort(),
  );
});

it('copies only resources that exist', () => {
  const resourcePaths = getBuildPhasePaths('PBXResourcesBuildPhase');

  expect(resourcePaths.filter(hasFile)).toEqual(resourcePaths);
});

it.each(listFiles('ios/Bonparat', /\.(strings|xcassets|xcprivacy)$/))(
  'copies %s',
  filePath => {
    expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toContain(filePath);
  },
);

it("targets the iOS version that Expo's modules need", () => {
  const [, expectedVersion] = readText('node_modules/expo/Expo.podspec').match(
    /:ios => '([\d.]+)'/,
  );

  expect(new Set(getBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET'))).toEqual(
    new Set([expectedVersion]),
  );
  expect(readText('ios/Podfile')).toContain(
    `platform :ios, '${expectedVersion}'`,
  );
});

it('names a scene delegate that Expo provides', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(
    readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
});

it('starts the component that app.json names', () => {
  expect(readText('ios/Bonparat/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${appJson.name}"`,
  );
});

it('explains only the permissions that the app uses', () => {
  expect(permissionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('declares German and English', () => {
  expect(info.CFBundleLocalizations).toEqual(['de', 'en']);
});

it.each(info.CFBundleLocalizations)(
  'has every permission text in %s',
  language => {
    const lines = readText(`ios/Bonparat/${language}.lproj/InfoPlist.strings`)
      .trim()
      .split('\n');

    expect(lines.map(line => line.match(/^"(\w+)" = "[^"]+";$/)?.[1])).toEqual(
      permissionKeys,
    );
  },
);

it('allows cleartext traffic only on the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it('includes the stored state in backups', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it('runs in portrait', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

it('declares no tracking in the privacy manifest', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

describe('the asset catalog', () => {
  function readContents(assetName) {
    return JSON.parse(
      readText(`${CATALOG_DIRECTORY}/${assetName}/Contents.json`),
    );
  }

  it.each([
    'AppIcon.appiconset',
    `${info.UILaunchScreen.UIImageName}.imageset`,
  ])('has the images that %s names', assetName => {
    const expectedNames = readContents(assetName).images.flatMap(
      image => image.filename ?? [],
    );
    const imagePaths = listFiles(`${CATALOG_DIRECTORY}/${assetName}`, /\.png$/);

    expect(
      imagePaths.map(imagePath => path.basename(imagePath)).sort(),
    ).toEqual(expectedNames);
  });

  it('has a 1024 px app icon without an alpha channel', async () => {
    const icon = sharp(
      getRepositoryPath(CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
    );

    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it("gives the launch screen both themes' page colour", () => {
    const {colors} = readContents(
      `${info.UILaunchScreen.UIColorName}.colorset`,
    );
    const hexColors = colors.map(({color}) => {
      const {red, green, blue} = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
    });

    expect(hexColors).toEqual([COLORS.light.page, COLORS.dark.page]);
  });
});
