import type {Box} from '../image/geometry';
import type {GrayImage} from '../image/GrayImage';
import {sampleRegion} from '../image/sampleRegion';
import {getQuantile} from '../numbers';

/** The back can have more lines than the front, so the median is no reference. */
const FRONT_PRINT_QUANTILE = 0.75;
const MIN_RELATIVE_CONTRAST = 0.3;

/** Measures along the center line of `box`, relative to its brightness. */
function getContrast(image: GrayImage, box: Box): number {
  const centerLine = {...box, height: 1};
  const {data} = sampleRegion(image, centerLine, centerLine);
  return 1 - Math.min(...data) / Math.max(1, ...data);
}

/** Drops boxes that are much fainter than the others: the print on the back of thin paper. */
export function removeShowThrough(image: GrayImage, boxes: Box[]): Box[] {
  const contrasts = boxes.map(box => getContrast(image, box));
  const minContrast =
    getQuantile(contrasts, FRONT_PRINT_QUANTILE) * MIN_RELATIVE_CONTRAST;
  return boxes.filter((_box, index) => contrasts[index] >= minContrast);
}
