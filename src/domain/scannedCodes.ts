import type {ReceiptCode} from '../types/receipt';
import type {ScannerRead} from '../types/scanner';
import {findCodeError, GROUP_SEPARATOR} from './codes';

// Decoders report a leading FNC1 as the symbology identifier or as a group separator.
const FNC1_PREFIXES = [']C1', GROUP_SEPARATOR];

function convertRead(
  format: ScannerRead['format'],
  rawValue: string,
): ReceiptCode {
  // ML Kit reports an EAN-13 with a leading 0 as the UPC-A that has the same bars.
  if (format === 'upcA') {
    return {
      code: rawValue.padStart(13, '0'),
      codeFormat: 'ean13',
      hasLeadingFnc1: false,
    };
  }
  const fnc1Prefix =
    format === 'code128'
      ? FNC1_PREFIXES.find(prefix => rawValue.startsWith(prefix))
      : undefined;
  return {
    code: rawValue.slice(fnc1Prefix?.length),
    codeFormat: format,
    hasLeadingFnc1: fnc1Prefix !== undefined,
  };
}

/** Returns the code to store for `read`, or null if it could not be redrawn as printed. */
export function parseScannerRead({
  format,
  rawValue,
}: ScannerRead): ReceiptCode | null {
  if (rawValue === null) {
    return null;
  }
  const receiptCode = convertRead(format, rawValue);
  return receiptCode.code !== '' && findCodeError(receiptCode) === null
    ? receiptCode
    : null;
}
