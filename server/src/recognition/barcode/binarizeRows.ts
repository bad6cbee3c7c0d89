import type {GrayImage} from '../image/GrayImage';

type Row = GrayImage['data'];

/** A smaller step in gray levels is sensor noise. */
const MIN_STEP = 4;
/** A smaller step relative to the paper's brightness is texture. */
const MIN_CONTRAST = 0.06;

/** Returns the indices of alternating maxima and minima, starting with a maximum. */
function findExtrema(row: Row): number[] {
  const indices: number[] = [];
  let direction = 1;
  let extremeIndex = 0;
  for (let index = 1; index < row.length; index++) {
    const reversal = (row[extremeIndex] - row[index]) * direction;
    const brightness =
      row[direction > 0 ? extremeIndex : indices[indices.length - 1]];
    if (reversal < 0) {
      extremeIndex = index;
    } else if (reversal > Math.max(MIN_STEP, brightness * MIN_CONTRAST)) {
      indices.push(extremeIndex);
      direction = -direction;
      extremeIndex = index;
    }
  }
  return [...indices, extremeIndex];
}

/** Spans three pixels, which evens out noise. */
function getGradient(row: Row, index: number): number {
  return Math.abs(
    row[Math.min(index + 1, row.length - 1)] - row[Math.max(index - 2, 0)],
  );
}

/** Returns the center of the steepest part between two extrema. */
function findEdge(row: Row, start: number, end: number): number {
  let maxGradient = 0;
  for (let index = start + 1; index <= end; index++) {
    maxGradient = Math.max(maxGradient, getGradient(row, index));
  }
  let weightSum = 0;
  let moment = 0;
  for (let index = start + 1; index <= end; index++) {
    const weight = Math.max(0, getGradient(row, index) - maxGradient / 2);
    weightSum += weight;
    moment += weight * index;
  }
  return weightSum > 0 ? Math.round(moment / weightSum) : end;
}

/**
 * Redraws each row as black bars between its edges. Unlike a threshold, this
 * keeps narrow bars that blur has turned gray, and bars inside a shadow.
 */
export function binarizeRows(image: GrayImage): GrayImage {
  const data = new Uint8Array(image.data.length).fill(255);
  for (let offset = 0; offset < data.length; offset += image.width) {
    const row = image.data.subarray(offset, offset + image.width);
    const extrema = findExtrema(row);
    for (let index = 1; index + 1 < extrema.length; index += 2) {
      const start = findEdge(row, extrema[index - 1], extrema[index]);
      const end = findEdge(row, extrema[index], extrema[index + 1]);
      data.fill(0, offset + start, offset + end);
    }
  }
  return {...image, data};
}
