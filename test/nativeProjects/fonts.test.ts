import {readFileSync} from 'node:fs';

import {getRepositoryPath} from '../../scripts/repositoryPath';
import {FONTS} from '../../src/theme/typography';
import {hasFile, readText} from './projectFiles';
import {getBuildPhasePaths, readPlist} from './xcodeProject';

const FONT_FAMILIES = Object.values(FONTS);
const ICON_FONT_FILE_NAME = 'MaterialIcons.ttf';

describe.each(FONT_FAMILIES)('%s', fontFamily => {
  const fontPath = `src/assets/fonts/${fontFamily}.ttf`;

  it('is an Android asset', () => {
    const [, assetDirectory] = readText('android/app/build.gradle').match(
      /assets\.srcDir\("(.+)"\)/,
    );

    expect(
      hasFile(`android/app/${assetDirectory}/fonts/${fontFamily}.ttf`),
    ).toBe(true);
  });

  it('is an iOS resource', () => {
    expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toContain(fontPath);
  });

  it('is a name inside the font file, where iOS looks it up', () => {
    const utf16BigEndianName = Buffer.from(fontFamily, 'utf16le').swap16();

    expect(
      readFileSync(getRepositoryPath(fontPath)).includes(utf16BigEndianName),
    ).toBe(true);
  });
});

it("registers exactly the theme's fonts and the icon font on iOS", () => {
  const expectedFileNames = [
    ...FONT_FAMILIES.map(fontFamily => `${fontFamily}.ttf`),
    ICON_FONT_FILE_NAME,
  ];

  expect(readPlist('Info.plist').UIAppFonts.sort()).toEqual(
    expectedFileNames.sort(),
  );
});

it('gets the icon font from the package that copies it into both apps', () => {
  expect(
    hasFile(
      `node_modules/@react-native-vector-icons/material-icons/fonts/${ICON_FONT_FILE_NAME}`,
    ),
  ).toBe(true);
});
