import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

// By default the library downloads its binary from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

/** Reads the codes in a screenshot with ZXing, which shares no code with the encoders. */
export async function decodeScreen(page: Page) {
  const results = await readBarcodes(await page.screenshot(), {
    textMode: 'Plain',
    tryInvert: false,
  });
  return results.map(({text, symbologyIdentifier, bytes, hasECI}) => ({
    text,
    symbologyIdentifier,
    hasECI,
    hexBytes: Buffer.from(bytes).toString('hex'),
  }));
}
