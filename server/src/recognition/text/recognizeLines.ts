import type {Box} from '../image/geometry';
import type {GrayImage} from '../image/GrayImage';
import {normalizeContrast} from '../image/normalizeContrast';
import {sampleRegion} from '../image/sampleRegion';
import {clampNumber} from '../numbers';
import {decodeCtc} from './decodeCtc';
import {runModel, type TextModels} from './models';
import type {TextLine} from './TextLine';

// Sizes are in pixels of the recognizer's input.
export const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 960;
/** Batches let the inference threads scale; their total width bounds the memory. */
const MAX_BATCH_WIDTH = 1200;
const MIN_BATCH_FILL_RATIO = 0.7;
const CONTRAST = {tileSize: 24, minContrast: 0.3, whitePoint: 1};

function getInputWidth(box: Box, widthScale: number): number {
  const width = (box.width / box.height) * LINE_HEIGHT * widthScale;
  return clampNumber(width, MIN_LINE_WIDTH, MAX_LINE_WIDTH);
}

/** Groups boxes of similar input width, which keeps the padding small. */
function createBatches(boxes: Box[], widthScale: number): Box[][] {
  const getWidth = (box: Box): number => getInputWidth(box, widthScale);
  const remaining = boxes.toSorted((a, b) => getWidth(b) - getWidth(a));
  const batches: Box[][] = [];
  while (remaining.length > 0) {
    const width = getWidth(remaining[0]);
    const batchSize = Math.min(
      remaining.filter(box => getWidth(box) >= width * MIN_BATCH_FILL_RATIO)
        .length,
      Math.floor(MAX_BATCH_WIDTH / width),
    );
    batches.push(remaining.splice(0, batchSize));
  }
  return batches;
}

/** Reads `boxes` and keeps their order. A `widthScale` below 1 condenses the print, which is faster. */
export async function recognizeLines(
  models: TextModels,
  image: GrayImage,
  boxes: Box[],
  widthScale: number,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const batch of createBatches(boxes, widthScale)) {
    const inputs = batch.map(box => {
      const size = {width: getInputWidth(box, widthScale), height: LINE_HEIGHT};
      return normalizeContrast(sampleRegion(image, box, size), CONTRAST);
    });
    const {data, dims} = await runModel(models.recognizer, inputs);
    const [, stepCount, classCount] = dims;
    const length = stepCount * classCount;
    batch.forEach((box, index) => {
      const probabilities = data.subarray(index * length, (index + 1) * length);
      lines[boxes.indexOf(box)] = {
        ...decodeCtc(probabilities, classCount, models.alphabet),
        box,
      };
    });
  }
  return lines;
}
