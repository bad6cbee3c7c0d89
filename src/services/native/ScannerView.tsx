import type {ReactNode} from 'react';
import {
  type Barcode,
  type BarcodeFormat,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {ScannerRead} from '../../types/scanner';
import type {ScannerViewProps} from '../CameraService';
import {BackCamera} from './BackCamera';

const READ_FORMATS: Partial<Record<BarcodeFormat, ScannerRead['format']>> = {
  'qr-code': 'qr',
  'ean-13': 'ean13',
  'ean-8': 'ean8',
  'code-128': 'code128',
  itf: 'itf',
  aztec: 'aztec',
  // ML Kit reports an EAN-13 with a leading 0 as UPC-A.
  'upc-a': 'upcA',
};

// A module constant, because a new array recreates the output and restarts the camera.
const BARCODE_FORMATS = Object.keys(READ_FORMATS) as TargetBarcodeFormat[];

function convertBarcodes(barcodes: Barcode[]): ScannerRead[] {
  return barcodes.flatMap(barcode => {
    const format = READ_FORMATS[barcode.format];
    return format ? [{format, rawValue: barcode.rawValue ?? null}] : [];
  });
}

export function ScannerView({
  onFrame,
  ...cameraProps
}: ScannerViewProps): ReactNode {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onFrame(convertBarcodes(barcodes)),
    // The error concerns one frame; the next is analyzed regardless.
    onError: console.warn,
  });

  return <BackCamera {...cameraProps} output={output} />;
}
