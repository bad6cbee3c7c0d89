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
import {clampNumber, getMedian} from '../numbers';
import {findComponents} from './findComponents';
import {fitLineBoxes, type LineLayout} from './fitLineBoxes';
import {type Model, runModel} from './models';
import type {ReadingPass} from './readingPasses';

// Sizes are in pixels of the detector's input.
const MAX_SIDE = 1920;
const SIDE_MULTIPLE = 32;
const CONTRAST = {tileSize: 16, minContrast: 0.35, whitePoint: 0.8};

const MAX_PAGE_ANGLE = Math.PI / 9;
/** The margin around the detected text in line heights, for lines that the first detection missed. */
const REGION_MARGIN = 6;

function getScaleForArea(region: Box, area: number): number {
  return Math.sqrt(area / (region.width * region.height));
}

function roundSide(side: number): number {
  const rounded = Math.round(side / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  return clampNumber(rounded, SIDE_MULTIPLE, MAX_SIDE);
}

/** Finds the text lines, and looks again at their region when they are rotated or small. */
export async function detectLines(
  detector: Model,
  image: GrayImage,
  {detectionArea, minLineHeight, enhancesContrast}: ReadingPass,
): Promise<Box[]> {
  async function detectInRegion(
    region: Box,
    scale: number,
  ): Promise<LineLayout> {
    const input = sampleRegion(image, region, {
      width: roundSide(region.width * scale),
      height: roundSide(region.height * scale),
    });
    const {data} = await runModel(detector, [
      enhancesContrast ? normalizeContrast(input, CONTRAST) : input,
    ]);
    const components = findComponents(data, input.width).map(points =>
      points.map(point => toSourcePoint(region, input, point)),
    );
    return fitLineBoxes(components, 1 / scale);
  }

  const imageBox = getImageBox(image);
  const imageScale = getScaleForArea(imageBox, detectionArea);
  const {boxes, pageAngle} = await detectInRegion(imageBox, imageScale);
  const lineHeight = getMedian(boxes.map(box => box.height));
  const isReliable =
    Math.abs(pageAngle) <= MAX_PAGE_ANGLE &&
    lineHeight * imageScale >= minLineHeight;
  if (isReliable || boxes.length === 0) {
    return boxes;
  }

  const margin = lineHeight * REGION_MARGIN;
  const textBox = fitBox(boxes.flatMap(getCorners), pageAngle);
  const region = clipBox(padBox(textBox, margin, margin), image);
  return (await detectInRegion(region, getScaleForArea(region, detectionArea)))
    .boxes;
}
