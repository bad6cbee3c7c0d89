import bwipjs from 'bwip-js/generic';
import {create as createQrCode} from 'qrcode';

import type {Rectangle} from '../types/geometry';
import type {ReceiptCode} from '../types/receipt';
import {findCodeError, GROUP_SEPARATOR} from './codes';

export const QR_ERROR_CORRECTION_LEVEL = 'M';

const LINEAR_QUIET_ZONE_MODULES = 11;
const MATRIX_QUIET_ZONE_MODULES = 4;

/** A code's geometry in modules. `moduleCount` is its width without the quiet zones. */
export type CodeSymbol =
  | {kind: 'linear' | 'aztec'; moduleCount: number; darkAreas: Rectangle[]}
  | {kind: 'qr'; moduleCount: number; text: string};

function encodeLinear(options: bwipjs.RawOptions): CodeSymbol {
  const [{sbs: barAndSpaceWidths}] = bwipjs.raw(options) as {sbs: number[]}[];
  const darkAreas: Rectangle[] = [];
  let x = 0;
  barAndSpaceWidths.forEach((width, index) => {
    if (index % 2 === 0) {
      darkAreas.push({x, y: 0, width, height: 1});
    }
    x += width;
  });
  const lastBar = darkAreas[darkAreas.length - 1];
  return {kind: 'linear', moduleCount: lastBar.x + lastBar.width, darkAreas};
}

// The gs1-128 encoder rejects real deposit payloads, so FNC1 is spelled out for plain Code 128.
function encodeCode128({code, hasLeadingFnc1}: ReceiptCode): CodeSymbol {
  const escapedCode = code
    .replaceAll('^', '^^')
    .replaceAll(GROUP_SEPARATOR, '^FNC1');
  return encodeLinear({
    bcid: 'code128',
    text: hasLeadingFnc1 ? `^FNC1${escapedCode}` : escapedCode,
    parsefnc: true,
    binarytext: true,
  });
}

function encodeAztec(text: string): CodeSymbol {
  const [{pixs: modules, pixx: moduleCount}] = bwipjs.raw({
    bcid: 'azteccode',
    text,
  }) as {pixs: number[]; pixx: number}[];
  const darkAreas = modules.flatMap((isDark, index) =>
    isDark
      ? [
          {
            x: index % moduleCount,
            y: Math.floor(index / moduleCount),
            width: 1,
            height: 1,
          },
        ]
      : [],
  );
  return {kind: 'aztec', moduleCount, darkAreas};
}

// react-native-qrcode-svg draws with the same encoder, but does not report the module count.
function encodeQr(text: string): CodeSymbol {
  const {modules} = createQrCode(text, {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
  });
  return {kind: 'qr', moduleCount: modules.size, text};
}

function encodeValidCode(receiptCode: ReceiptCode): CodeSymbol {
  const {code, codeFormat} = receiptCode;
  switch (codeFormat) {
    case 'code128':
      return encodeCode128(receiptCode);
    case 'ean13':
    case 'ean8':
      return encodeLinear({bcid: codeFormat, text: code});
    case 'itf':
      return encodeLinear({bcid: 'interleaved2of5', text: code});
    case 'aztec':
      return encodeAztec(code);
    case 'qr':
      return encodeQr(code);
  }
}

/** Returns null if `receiptCode` cannot be drawn exactly. */
export function encodeSymbol(receiptCode: ReceiptCode): CodeSymbol | null {
  if (findCodeError(receiptCode) !== null) {
    return null;
  }
  try {
    return encodeValidCode(receiptCode);
  } catch {
    // Each encoder throws when the payload exceeds the capacity of its format.
    return null;
  }
}

export function getQuietZoneModules(symbol: CodeSymbol): number {
  return symbol.kind === 'linear'
    ? LINEAR_QUIET_ZONE_MODULES
    : MATRIX_QUIET_ZONE_MODULES;
}

/** Returns the width of `symbol` with both quiet zones. */
export function getTotalModules(symbol: CodeSymbol): number {
  return symbol.moduleCount + 2 * getQuietZoneModules(symbol);
}

/** Returns SVG path data. `isTransposed` swaps the axes, which turns a linear code on its side. */
export function createSymbolPath(
  darkAreas: Rectangle[],
  isTransposed: boolean,
): string {
  return darkAreas
    .map(({x, y, width, height}) =>
      isTransposed
        ? `M${y} ${x}h${height}v${width}h${-height}z`
        : `M${x} ${y}h${width}v${height}h${-width}z`,
    )
    .join('');
}
