import type {GrayImage} from './GrayImage';

export interface Point {
  x: number;
  y: number;
}

/** A rectangle rotated clockwise by `angle` radians about its center. */
export interface Box {
  center: Point;
  width: number;
  height: number;
  angle: number;
}

function rotatePoint({x, y}: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

/** Returns the offset of `point` from the center of `box`, along the box's axes. */
export function toBoxOffset(box: Box, point: Point): Point {
  return rotatePoint(
    {x: point.x - box.center.x, y: point.y - box.center.y},
    -box.angle,
  );
}

/** The inverse of `toBoxOffset`. */
export function toImagePoint(box: Box, offset: Point): Point {
  const {x, y} = rotatePoint(offset, box.angle);
  return {x: box.center.x + x, y: box.center.y + y};
}

export function getCorners(box: Box): Point[] {
  return [-box.width / 2, box.width / 2].flatMap(x =>
    [-box.height / 2, box.height / 2].map(y => toImagePoint(box, {x, y})),
  );
}

/** Returns the smallest box at `angle` that contains all `points`. */
export function fitBox(points: Point[], angle: number): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const {x, y} = rotatePoint(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return {
    center: rotatePoint({x: (left + right) / 2, y: (top + bottom) / 2}, angle),
    width: right - left,
    height: bottom - top,
    angle,
  };
}

export function padBox(box: Box, paddingX: number, paddingY: number): Box {
  return {
    ...box,
    width: box.width + 2 * paddingX,
    height: box.height + 2 * paddingY,
  };
}

export function flipBox(box: Box): Box {
  return {...box, angle: box.angle + Math.PI};
}

export function containsPoint(box: Box, point: Point): boolean {
  const {x, y} = toBoxOffset(box, point);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

export function getImageBox({width, height}: GrayImage): Box {
  return {center: {x: width / 2, y: height / 2}, width, height, angle: 0};
}

/** Shrinks `box` along its own axes to the extent of `image`. */
export function clipBox(box: Box, image: GrayImage): Box {
  const corners = getCorners(getImageBox(image)).map(corner => {
    const {x, y} = toBoxOffset(box, corner);
    return toImagePoint(box, {
      x: Math.sign(x) * Math.min(Math.abs(x), box.width / 2),
      y: Math.sign(y) * Math.min(Math.abs(y), box.height / 2),
    });
  });
  return fitBox(corners, box.angle);
}
