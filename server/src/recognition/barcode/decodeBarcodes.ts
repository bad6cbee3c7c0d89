import {readFile} from 'node:fs/promises';
import type {CodeFormat} from '@bonparat/contract';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import type {Point} from '../image/geometry';
import type {GrayImage} from '../image/GrayImage';

export interface Barcode {
  code: string;
  codeFormat: CodeFormat;
  hasLeadingFnc1: boolean;
  center: Point;
  /** The number of scan lines that gave this result, for linear formats. */
  scanLineCount: number;
}

const CODE_FORMAT_BY_ZXING_FORMAT = {
  Code128: 'code128',
  EAN13: 'ean13',
  EAN8: 'ean8',
  ITF: 'itf',
  QRCode: 'qr',
  Aztec: 'aztec',
} as const satisfies Record<string, CodeFormat>;

export type ZXingFormat = keyof typeof CODE_FORMAT_BY_ZXING_FORMAT;

const GS1_128_IDENTIFIER = ']C1';

/** Loads the decoder from node_modules; by default zxing-wasm downloads it from a CDN. */
export async function loadBarcodeDecoder(): Promise<void> {
  const binary = await readFile(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  await prepareZXingModule({
    overrides: {wasmBinary: new Uint8Array(binary).buffer},
    fireImmediately: true,
  });
}

/** PGM is raw gray pixels behind a header, a quarter of the size of RGBA image data. */
function encodePgm({data, width, height}: GrayImage): Buffer {
  return Buffer.concat([
    Buffer.from(`P5 ${width} ${height} 255\n`),
    Buffer.from(data),
  ]);
}

export async function decodeBarcodes(
  image: GrayImage,
  options: {formats: ZXingFormat[]; tryRotate: boolean},
): Promise<Barcode[]> {
  const results = await readBarcodes(encodePgm(image), {
    ...options,
    textMode: 'Plain',
    tryInvert: false,
  });
  return results.flatMap(result => {
    const codeFormat: CodeFormat | undefined =
      CODE_FORMAT_BY_ZXING_FORMAT[result.format as ZXingFormat];
    // A binary payload does not survive as a string, so the app could not redraw it.
    if (!codeFormat || !Buffer.from(result.text).equals(result.bytes)) {
      return [];
    }
    const {topLeft, bottomRight} = result.position;
    return {
      code: result.text,
      codeFormat,
      hasLeadingFnc1: result.symbologyIdentifier === GS1_128_IDENTIFIER,
      center: {
        x: (topLeft.x + bottomRight.x) / 2,
        y: (topLeft.y + bottomRight.y) / 2,
      },
      scanLineCount: result.lineCount,
    };
  });
}
