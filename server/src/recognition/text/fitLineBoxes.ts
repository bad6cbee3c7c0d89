import {
  type Box,
  fitBox,
  getCorners,
  padBox,
  type Point,
  toBoxOffset,
} from '../image/geometry';
import {getMean, getSum} from '../numbers';

/** The detector marks a shrunken core of each line; this ratio restores its size. */
const EXPANSION_RATIO = 1.6;
/** A shorter component is too short to have a reliable direction. */
const MIN_DIRECTED_ASPECT_RATIO = 5;
const MAX_ANGLE_DEVIATION = 0.3;
const MAX_MERGE_GAP_RATIO = 0.4;
const MAX_MERGE_OFFSET_RATIO = 0.3;
const MAX_MERGE_HEIGHT_RATIO = 1.7;

/** Averages angles as axes, for which 0 and 180 degrees are the same. */
function getMeanAxis(axes: {angle: number; weight: number}[]): number {
  const sine = getSum(axes.map(axis => axis.weight * Math.sin(2 * axis.angle)));
  const cosine = getSum(
    axes.map(axis => axis.weight * Math.cos(2 * axis.angle)),
  );
  return Math.atan2(sine, cosine) / 2;
}

function getPrincipalAxis(points: Point[]): number {
  const meanX = getMean(points.map(point => point.x));
  const meanY = getMean(points.map(point => point.y));
  let covariance = 0;
  let varianceDifference = 0;
  for (const {x, y} of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Perspective and creases tilt lines differently, so the nearest long lines count most. */
function getLocalAngle(box: Box, longBoxes: Box[], pageAngle: number): number {
  const deviations = longBoxes.map(longBox => {
    const distance = Math.abs(toBoxOffset(longBox, box.center).y);
    return {
      angle: longBox.angle - pageAngle,
      weight: (longBox.width / (distance + longBox.height)) ** 2,
    };
  });
  return pageAngle + getMeanAxis(deviations);
}

function expandBox(box: Box): Box {
  const padding =
    (EXPANSION_RATIO * box.width * box.height) / (2 * (box.width + box.height));
  return padBox(box, padding, padding);
}

function isSameLine(first: Box, second: Box): boolean {
  const offset = toBoxOffset(first, second.center);
  const maxHeight = Math.max(first.height, second.height);
  const minHeight = Math.min(first.height, second.height);
  return (
    Math.abs(offset.x) <
      (first.width + second.width) / 2 + minHeight * MAX_MERGE_GAP_RATIO &&
    Math.abs(offset.y) < maxHeight * MAX_MERGE_OFFSET_RATIO &&
    maxHeight < minHeight * MAX_MERGE_HEIGHT_RATIO
  );
}

/** Joins adjacent collinear boxes, because a large total splits at its comma. */
function mergeBoxes(boxes: Box[]): Box[] {
  let merged: Box[] = [];
  for (const box of boxes) {
    const parts = [box, ...merged.filter(other => isSameLine(other, box))];
    const angle = getMean(parts.map(part => part.angle));
    merged = merged.filter(other => !parts.includes(other));
    merged.push(fitBox(parts.flatMap(getCorners), angle));
  }
  return merged;
}

export interface LineLayout {
  boxes: Box[];
  /** The direction of the text, which may be off by 180 degrees. */
  pageAngle: number;
}

/** Fits a box to each text line. `pixelSize` is the spacing of the components' points. */
export function fitLineBoxes(
  components: Point[][],
  pixelSize: number,
): LineLayout {
  const fitCore = (points: Point[], angle: number): Box =>
    padBox(fitBox(points, angle), pixelSize / 2, pixelSize / 2);
  const cores = components.map(points =>
    fitCore(points, getPrincipalAxis(points)),
  );
  const pageAngle = getMeanAxis(
    cores.map(({angle, width, height}) => ({angle, weight: width - height})),
  );
  const longCores = cores.filter(
    ({angle, width, height}) =>
      width >= height * MIN_DIRECTED_ASPECT_RATIO &&
      Math.abs(Math.sin(angle - pageAngle)) < MAX_ANGLE_DEVIATION,
  );
  const boxes = components.map((points, index) =>
    expandBox(
      fitCore(points, getLocalAngle(cores[index], longCores, pageAngle)),
    ),
  );
  return {boxes: mergeBoxes(boxes), pageAngle};
}
