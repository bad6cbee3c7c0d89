import type {GrayImage} from './GrayImage';

interface ContrastOptions {
  tileSize: number;
  /** Print that is darker than its paper by this fraction becomes black. */
  minContrast: number;
  /** The fraction of the local range above which a pixel becomes white. */
  whitePoint: number;
}

/** A smaller range of gray levels is sensor noise, which must not be amplified. */
const MIN_RANGE = 10;

/** Reduces each tile and its eight neighbors to one value with `select`. */
function spreadToNeighbors(
  tiles: number[][],
  select: (...values: number[]) => number,
): number[][] {
  const rows = tiles.map(row =>
    row.map((value, x) =>
      select(row[x - 1] ?? value, value, row[x + 1] ?? value),
    ),
  );
  return rows.map((row, y) =>
    row.map((value, x) =>
      select(rows[y - 1]?.[x] ?? value, value, rows[y + 1]?.[x] ?? value),
    ),
  );
}

function findTileExtremes(
  {data, width, height}: GrayImage,
  tileSize: number,
): {minima: number[][]; maxima: number[][]} {
  const minima: number[][] = [];
  const maxima: number[][] = [];
  for (let top = 0; top < height; top += tileSize) {
    const bottom = Math.min(top + tileSize, height);
    const rowMinima: number[] = [];
    const rowMaxima: number[] = [];
    for (let left = 0; left < width; left += tileSize) {
      const right = Math.min(left + tileSize, width);
      let minimum = 255;
      let maximum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          minimum = Math.min(minimum, data[y * width + x]);
          maximum = Math.max(maximum, data[y * width + x]);
        }
      }
      rowMinima.push(minimum);
      rowMaxima.push(maximum);
    }
    minima.push(rowMinima);
    maxima.push(rowMaxima);
  }
  return {
    minima: spreadToNeighbors(minima, Math.min),
    maxima: spreadToNeighbors(maxima, Math.max),
  };
}

/** Stretches the local contrast, which removes shadows and restores faded print. */
export function normalizeContrast(
  image: GrayImage,
  {tileSize, minContrast, whitePoint}: ContrastOptions,
): GrayImage {
  const {width, height} = image;
  const {minima, maxima} = findTileExtremes(image, tileSize);
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const tileY = Math.floor(y / tileSize);
    for (let tileX = 0; tileX * tileSize < width; tileX++) {
      const maximum = maxima[tileY][tileX];
      const range = Math.max(
        maximum - minima[tileY][tileX],
        maximum * minContrast,
        MIN_RANGE,
      );
      const black = maximum - range;
      const gain = 255 / (range * whitePoint);
      const start = y * width + tileX * tileSize;
      const end = Math.min(start + tileSize, (y + 1) * width);
      for (let index = start; index < end; index++) {
        data[index] = (image.data[index] - black) * gain;
      }
    }
  }
  return {data, width, height};
}
