import {type Box, type Point, toBoxOffset} from '../image/geometry';
import type {TextLine, TextRow} from './TextLine';

interface Pair {
  first: TextLine;
  second: TextLine;
  offset: Point;
}

/** The largest vertical offset within a row, in line heights. */
const MAX_ROW_OFFSET = 0.6;
/** Curled paper shifts the price column against the names, so several slopes are tried. */
const SLOPES = [0, -0.02, 0.02, -0.04, 0.04];
const SLOPE_PENALTY = 10;

/** Measures along the boxes' mean direction, in which the longer box counts more. */
function getOffset(first: Box, second: Box): Point {
  const angle =
    (first.angle * first.width + second.angle * second.width) /
    (first.width + second.width);
  return toBoxOffset({...first, angle}, second.center);
}

function getRowOffset({first, second, offset}: Pair, slope: number): number {
  const lineHeight = (first.box.height + second.box.height) / 2;
  return Math.abs(offset.y - offset.x * slope) / lineHeight;
}

function isSameColumn(first: Box, second: Box): boolean {
  const overlap =
    (first.width + second.width) / 2 - Math.abs(getOffset(first, second).x);
  return overlap > Math.min(first.width, second.width) / 2;
}

/** Joins the best-aligned pairs first. The score grows with each well-aligned pair. */
function groupAtSlope(
  lines: TextLine[],
  pairs: Pair[],
  slope: number,
): {groups: TextLine[][]; score: number} {
  const alignedPairs = pairs
    .filter(pair => getRowOffset(pair, slope) <= MAX_ROW_OFFSET)
    .sort((a, b) => getRowOffset(a, slope) - getRowOffset(b, slope));
  const groupByLine = new Map(lines.map(line => [line, [line]]));
  let score = -Math.abs(slope) * SLOPE_PENALTY;
  for (const pair of alignedPairs) {
    const firstGroup = groupByLine.get(pair.first)!;
    const secondGroup = groupByLine.get(pair.second)!;
    const hasConflict = firstGroup.some(a =>
      secondGroup.some(b => isSameColumn(a.box, b.box)),
    );
    if (!hasConflict) {
      const group = [...firstGroup, ...secondGroup];
      group.forEach(line => groupByLine.set(line, group));
      score += 1 - getRowOffset(pair, slope);
    }
  }
  return {groups: [...new Set(groupByLine.values())], score};
}

/** Groups `lines` into rows from top to bottom. */
export function groupRows(lines: TextLine[]): TextRow[] {
  const pairs = lines.flatMap((first, index) =>
    lines.slice(index + 1).map(second => ({
      first,
      second,
      offset: getOffset(first.box, second.box),
    })),
  );
  const [{groups}] = SLOPES.map(slope =>
    groupAtSlope(lines, pairs, slope),
  ).sort((a, b) => b.score - a.score);
  return groups
    .map(group => group.toSorted((a, b) => getOffset(b.box, a.box).x))
    .sort((a, b) => getOffset(b[0].box, a[0].box).y)
    .map(group => ({
      text: group.map(line => line.text).join('  '),
      lines: group,
    }));
}
