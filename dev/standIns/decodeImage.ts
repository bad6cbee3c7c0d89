import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

import type {ScannerRead} from '../../src/types/scanner';
import {drawImage} from './images';

const READ_FORMATS: Record<string, ScannerRead['format'] | undefined> = {
  Code128: 'code128',
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upcA',
  ITF: 'itf',
  QRCode: 'qr',
  Aztec: 'aztec',
};

// By default the library downloads its binary from a CDN.
prepareZXingModule({
  overrides: {
    locateFile: () =>
      '/assets/node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
  },
});

/** Reports the codes in the image at `uri` as the phone's scanner would. */
export async function decodeImage(uri: string): Promise<ScannerRead[]> {
  const context = await drawImage(uri);
  const pixels = context.getImageData(
    0,
    0,
    context.canvas.width,
    context.canvas.height,
  );
  const results = await readBarcodes(pixels, {textMode: 'Plain'});
  return results.flatMap(({format: zxingFormat, text, symbologyIdentifier}) => {
    const format = READ_FORMATS[zxingFormat];
    return format
      ? [
          {
            format,
            rawValue: symbologyIdentifier === ']C1' ? `]C1${text}` : text,
          },
        ]
      : [];
  });
}
