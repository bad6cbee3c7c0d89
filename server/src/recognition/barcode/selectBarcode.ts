import type {CodeFormat} from '@bonparat/contract';
import {findAmounts} from '../fields/findAmounts';
import {hasKeyword} from '../fields/vocabulary';
import {containsPoint, fitBox, getCorners, padBox} from '../image/geometry';
import type {TextLine} from '../text/TextLine';
import type {Barcode} from './decodeBarcodes';

const FORMAT_PRIORITY: CodeFormat[] = [
  'code128',
  'ean13',
  'itf',
  'aztec',
  'qr',
  'ean8',
];
/** Links, and the fiscal signatures of German and Austrian tills. */
const UNRELATED_PAYLOAD_PATTERN = /^(https?:|www\.|V0;|_R1-AT)/i;
/** The GS1 prefixes for in-store numbers, refund receipts and coupons. */
const VOUCHER_EAN_PATTERN = /^(2|0[24]|98|99)/;
/** ITF has no check digit and EAN a weak one, so unprinted results need agreeing scan lines. */
const MIN_SCAN_LINE_COUNTS: Partial<Record<CodeFormat, number>> = {
  ean13: 4,
  ean8: 6,
  itf: 6,
};
const MIN_UNPRINTED_ITF_LENGTH = 12;
/** How far a code may lie above or below the receipt's text, in text widths. */
const MAX_DISTANCE_RATIO = 0.8;

function getDigits({text}: TextLine): string {
  return text.replace(/\D/g, '');
}

function isPrinted({code}: Barcode, lines: TextLine[]): boolean {
  return lines.some(line => getDigits(line) === code);
}

/** A scan line that leaves an ITF code early yields a valid, shorter code. */
function isTruncatedItf(
  {code, codeFormat}: Barcode,
  lines: TextLine[],
): boolean {
  return (
    codeFormat === 'itf' &&
    (code.length < MIN_UNPRINTED_ITF_LENGTH ||
      lines.some(line => getDigits(line).includes(code)))
  );
}

function isReliable(barcode: Barcode, lines: TextLine[]): boolean {
  const minScanLineCount = MIN_SCAN_LINE_COUNTS[barcode.codeFormat] ?? 0;
  return (
    isPrinted(barcode, lines) ||
    (barcode.scanLineCount >= minScanLineCount &&
      !isTruncatedItf(barcode, lines))
  );
}

/** Discounters number their own brands with in-store EAN-8 codes, so every EAN-8 counts. */
export function isProductCode({code, codeFormat}: Barcode): boolean {
  return (
    codeFormat === 'ean8' ||
    (codeFormat === 'ean13' && !VOUCHER_EAN_PATTERN.test(code))
  );
}

function isOnReceipt({center}: Barcode, lines: TextLine[]): boolean {
  const boxes = lines
    .filter(
      ({text}) =>
        findAmounts(text).length > 0 ||
        hasKeyword(text, 'depositTitle', 'total', 'container', 'greeting'),
    )
    .map(line => line.box);
  if (boxes.length === 0) {
    return false;
  }
  const textBox = fitBox(boxes.flatMap(getCorners), boxes[0].angle);
  return containsPoint(
    padBox(textBox, 0, textBox.width * MAX_DISTANCE_RATIO),
    center,
  );
}

/** Picks the receipt's own code among `barcodes`, given the text `lines` of the photo. */
export function selectBarcode(
  barcodes: Barcode[],
  lines: TextLine[],
): Barcode | null {
  const [best] = barcodes
    .filter(barcode => !UNRELATED_PAYLOAD_PATTERN.test(barcode.code))
    .filter(barcode => isReliable(barcode, lines))
    .filter(barcode => !isProductCode(barcode) || isOnReceipt(barcode, lines))
    .sort(
      (a, b) =>
        Number(isProductCode(a)) - Number(isProductCode(b)) ||
        Number(isPrinted(b, lines)) - Number(isPrinted(a, lines)) ||
        FORMAT_PRIORITY.indexOf(a.codeFormat) -
          FORMAT_PRIORITY.indexOf(b.codeFormat) ||
        b.code.length - a.code.length ||
        b.scanLineCount - a.scanLineCount,
    );
  return best ?? null;
}
