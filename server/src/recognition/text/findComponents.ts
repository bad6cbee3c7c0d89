import type {Point} from '../image/geometry';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_PIXEL_COUNT = 8;

/** Returns the pixel centers of each connected text area in a probability map. */
export function findComponents(
  probabilities: Float32Array,
  width: number,
): Point[][] {
  const visited = new Uint8Array(probabilities.length);
  const stack: number[] = [];
  const visitPixel = (index: number): void => {
    if (visited[index] === 0 && probabilities[index] > MIN_PIXEL_PROBABILITY) {
      visited[index] = 1;
      stack.push(index);
    }
  };

  const components: Point[][] = [];
  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    visitPixel(seedIndex);
    if (stack.length === 0) {
      continue;
    }
    const points: Point[] = [];
    let probabilitySum = 0;
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      const column = index % width;
      points.push({x: column + 0.5, y: Math.floor(index / width) + 0.5});
      probabilitySum += probabilities[index];
      visitPixel(index - width);
      visitPixel(index + width);
      if (column > 0) {
        visitPixel(index - 1);
      }
      if (column < width - 1) {
        visitPixel(index + 1);
      }
    }
    if (
      points.length >= MIN_PIXEL_COUNT &&
      probabilitySum / points.length >= MIN_MEAN_PROBABILITY
    ) {
      components.push(points);
    }
  }
  return components;
}
