import {
  type Box,
  clipBox,
  fitBox,
  getCorners,
  getImageBox,
  padBox,
} from '../image/geometry';
import type {GrayImage} from '../image/GrayImage';
import {normalizeContrast} from '../image/normalizeContrast';
import {sampleRegion, toSourcePoint} from '../image/sampleRegion';
import {getMedian} from '../numbers';
import type {TextLine} from '../text/TextLine';
import {binarizeRows} from './binarizeRows';
import {type Barcode, decodeBarcodes, type ZXingFormat} from './decodeBarcodes';
import {isProductCode, selectBarcode} from './selectBarcode';

interface Attempt {
  formats: ZXingFormat[];
  /** The width in pixels to which the search region is scaled. */
  width: number;
  /** Below 1, rows are averaged, which removes noise along the bars. */
  heightScale: number;
  enhanceImage(image: GrayImage): GrayImage;
}

const LINEAR_FORMATS: ZXingFormat[] = ['Code128', 'EAN13', 'EAN8', 'ITF'];
const MATRIX_FORMATS: ZXingFormat[] = ['QRCode', 'Aztec'];
/** Cheap attempts and common formats come first. */
const ATTEMPTS: Attempt[] = [
  {
    formats: LINEAR_FORMATS,
    width: 1800,
    heightScale: 0.1,
    enhanceImage: stretchContrast,
  },
  {
    formats: LINEAR_FORMATS,
    width: 1800,
    heightScale: 0.1,
    enhanceImage: binarizeRows,
  },
  {
    formats: MATRIX_FORMATS,
    width: 700,
    heightScale: 1,
    enhanceImage: stretchContrast,
  },
  {
    formats: LINEAR_FORMATS,
    width: 2400,
    heightScale: 0.2,
    enhanceImage: stretchContrast,
  },
  {
    formats: MATRIX_FORMATS,
    width: 1100,
    heightScale: 1,
    enhanceImage: stretchContrast,
  },
];
const MAX_ATTEMPT_HEIGHT = 2400;
const CONTRAST_TILE_COUNT = 100;
const MIN_CONTRAST = 0.15;
// The margins around the text, in text widths. A code can be wider than the text or lie below it.
const HORIZONTAL_MARGIN_RATIO = 0.2;
const VERTICAL_MARGIN_RATIO = 0.7;

function getSearchRegion(image: GrayImage, lines: TextLine[]): Box {
  if (lines.length === 0) {
    return getImageBox(image);
  }
  const textBox = fitBox(
    lines.flatMap(line => getCorners(line.box)),
    getMedian(lines.map(line => line.box.angle)),
  );
  const {width} = textBox;
  return clipBox(
    padBox(
      textBox,
      width * HORIZONTAL_MARGIN_RATIO,
      width * VERTICAL_MARGIN_RATIO,
    ),
    image,
  );
}

function stretchContrast(image: GrayImage): GrayImage {
  const tileSize = Math.round(image.width / CONTRAST_TILE_COUNT);
  return normalizeContrast(image, {
    tileSize,
    minContrast: MIN_CONTRAST,
    whitePoint: 1,
  });
}

async function runAttempt(
  image: GrayImage,
  region: Box,
  {formats, width, heightScale, enhanceImage}: Attempt,
): Promise<Barcode[]> {
  const height = Math.min(
    (region.height / region.width) * width * heightScale,
    MAX_ATTEMPT_HEIGHT,
  );
  const input = enhanceImage(sampleRegion(image, region, {width, height}));
  const barcodes = await decodeBarcodes(input, {formats, tryRotate: false});
  return barcodes.map(barcode => ({
    ...barcode,
    center: toSourcePoint(region, input, barcode.center),
  }));
}

/** Decodes the receipt's code. The text `lines` give its region and rotation. */
export async function readBarcode(
  image: GrayImage,
  lines: TextLine[],
): Promise<Barcode | null> {
  const region = getSearchRegion(image, lines);
  const barcodes: Barcode[] = [];
  for (const attempt of ATTEMPTS) {
    barcodes.push(...(await runAttempt(image, region, attempt)));
    const barcode = selectBarcode(barcodes, lines);
    // A product code may be a bottle's, so the search for a better code continues.
    if (barcode && !isProductCode(barcode)) {
      return barcode;
    }
  }
  // The unprocessed photo covers a code that is printed sideways or far from the text.
  const formats = [...LINEAR_FORMATS, ...MATRIX_FORMATS];
  barcodes.push(...(await decodeBarcodes(image, {formats, tryRotate: true})));
  return selectBarcode(barcodes, lines);
}
