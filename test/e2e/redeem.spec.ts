import {expect} from '@playwright/test';
import sharp from 'sharp';

import {buildReceipt} from '../support/builders';
import {decodeScreen} from './support/decodeScreen';
import {getButton, openWithWallet, test} from './support/preview';

const CODES = [
  {
    codeFormat: 'ean13',
    code: '4012345678901',
    expected: {symbologyIdentifier: ']E0'},
  },
  {
    codeFormat: 'ean13',
    code: '0012345678905',
    expected: {symbologyIdentifier: ']E0'},
  },
  {
    codeFormat: 'ean8',
    code: '12345670',
    expected: {symbologyIdentifier: ']E4'},
  },
  {
    codeFormat: 'itf',
    code: '874452203184519925',
    expected: {symbologyIdentifier: ']I0'},
  },
  {
    codeFormat: 'code128',
    code: '12345678'.repeat(4),
    expected: {symbologyIdentifier: ']C0'},
  },
  {
    codeFormat: 'code128',
    code: '12345678'.repeat(6),
    expected: {symbologyIdentifier: ']C0'},
  },
  {
    codeFormat: 'code128',
    code: 'A^FNC1ü',
    expected: {symbologyIdentifier: ']C0'},
  },
  {
    codeFormat: 'code128',
    code: '9812345678',
    hasLeadingFnc1: true,
    expected: {symbologyIdentifier: ']C1'},
  },
  {
    codeFormat: 'code128',
    code: '10AB\u001d21CD',
    hasLeadingFnc1: true,
    expected: {symbologyIdentifier: ']C1'},
  },
  {codeFormat: 'qr', code: 'BON-0042', expected: {symbologyIdentifier: ']Q1'}},
  {
    codeFormat: 'qr',
    code: 'Grün',
    expected: {symbologyIdentifier: ']Q1', hexBytes: '4772c3bc6e'},
  },
  {
    codeFormat: 'aztec',
    code: 'PB|897982937355768969448083',
    expected: {symbologyIdentifier: ']z0'},
  },
];

/** Opens the Redeem view on `codes`, which it shows in the given order. */
async function openRedeemView(page, codes) {
  const receipts = codes.map(
    ({code, codeFormat, hasLeadingFnc1 = false}, index) =>
      buildReceipt({
        code,
        codeFormat,
        hasLeadingFnc1,
        issuedAt: new Date(2026, 0, 1 + index).toISOString(),
      }),
  );
  await openWithWallet(page, {receipts, appSettings: {theme: 'dark'}});
  await getButton(page, /^Redeem €/).click();
}

function getCodeImage(page) {
  return page.getByRole('img', {name: / code$/});
}

for (const [width, height] of [
  [320, 568],
  [360, 740],
  [412, 860],
]) {
  for (const deviceScaleFactor of [2, 2.625, 3]) {
    test.describe(`at ${width} dp and pixel ratio ${deviceScaleFactor}`, () => {
      test.use({viewport: {width, height}, deviceScaleFactor});

      test('every format decodes from the dark theme with its payload and symbology identifier', async ({
        page,
      }) => {
        await openRedeemView(page, CODES);

        for (const [index, {code, expected}] of CODES.entries()) {
          await page.getByText(`Receipt ${index + 1} of`).waitFor();
          await expect
            .poll(() => decodeScreen(page))
            .toMatchObject([{text: code, hasECI: false, ...expected}]);
          await getButton(page, 'Skip').click();
        }
      });
    });
  }
}

for (const codeFormat of ['code128', 'qr', 'aztec']) {
  test(`the ${codeFormat} drawing has no gray pixel`, async ({page}) => {
    await openRedeemView(page, [
      {codeFormat, code: '704418290517336204981175'},
    ]);

    const pixels = await sharp(await getCodeImage(page).screenshot())
      .grayscale()
      .raw()
      .toBuffer();

    expect(new Set(pixels)).toEqual(new Set([0, 255]));
  });
}

test('a code still decodes after Rotate and Smaller', async ({page}) => {
  await openRedeemView(page, [{codeFormat: 'ean13', code: '4012345678901'}]);

  await getButton(page, 'Rotate').click();
  await page.getByRole('checkbox', {name: 'Smaller'}).click();

  const {width, height} = await getCodeImage(page).boundingBox();
  expect(height).toBeGreaterThan(width);
  expect(await decodeScreen(page)).toMatchObject([{text: '4012345678901'}]);
});
