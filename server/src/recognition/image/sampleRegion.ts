import {type Box, type Point, toImagePoint} from './geometry';
import type {GrayImage} from './GrayImage';

type Size = Pick<GrayImage, 'width' | 'height'>;

/** A bilinear sample covers about this many source pixels along each axis. */
const PIXELS_PER_SAMPLE = 2;

function getSampleCount(sourcePixelCount: number): number {
  return Math.max(1, Math.round(sourcePixelCount / PIXELS_PER_SAMPLE));
}

/** Interpolates bilinearly; a position outside `image` takes the nearest edge. */
function interpolatePixel(image: GrayImage, x: number, y: number): number {
  const {data, width, height} = image;
  // This is the hottest loop outside inference, and comparisons beat Math.min and Math.max.
  const clampedX = x < 0.5 ? 0 : x > width - 0.5 ? width - 1 : x - 0.5;
  const clampedY = y < 0.5 ? 0 : y > height - 0.5 ? height - 1 : y - 0.5;
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const fractionX = clampedX - column;
  const upperIndex = row * width + column;
  const lowerIndex = row < height - 1 ? upperIndex + width : upperIndex;
  const step = column < width - 1 ? 1 : 0;
  const upper =
    data[upperIndex] + (data[upperIndex + step] - data[upperIndex]) * fractionX;
  const lower =
    data[lowerIndex] + (data[lowerIndex + step] - data[lowerIndex]) * fractionX;
  return upper + (lower - upper) * (clampedY - row);
}

/** Maps `point` of a sampled image of `size` back to the source image. */
export function toSourcePoint(region: Box, size: Size, point: Point): Point {
  return toImagePoint(region, {
    x: (point.x / size.width - 0.5) * region.width,
    y: (point.y / size.height - 0.5) * region.height,
  });
}

/** Crops, rotates and scales `region` in one pass, averaging when it shrinks. */
export function sampleRegion(
  image: GrayImage,
  region: Box,
  size: Size,
): GrayImage {
  const width = Math.max(1, Math.round(size.width));
  const height = Math.max(1, Math.round(size.height));
  const countX = getSampleCount(region.width / width);
  const countY = getSampleCount(region.height / height);
  const gridSize = {width: width * countX, height: height * countY};
  const stepX = (Math.cos(region.angle) * region.width) / gridSize.width;
  const stepY = (Math.sin(region.angle) * region.width) / gridSize.width;

  const data = new Uint8ClampedArray(width * height);
  const rowValues = new Float32Array(width);
  const weight = 1 / (countX * countY);
  for (let row = 0; row < height; row++) {
    rowValues.fill(0);
    for (let indexY = 0; indexY < countY; indexY++) {
      let {x, y} = toSourcePoint(region, gridSize, {
        x: 0.5,
        y: row * countY + indexY + 0.5,
      });
      for (let column = 0; column < width; column++) {
        for (let indexX = 0; indexX < countX; indexX++) {
          rowValues[column] += interpolatePixel(image, x, y) * weight;
          x += stepX;
          y += stepY;
        }
      }
    }
    data.set(rowValues, row * width);
  }
  return {data, width, height};
}
