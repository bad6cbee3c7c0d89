import {type Box, flipBox, padBox} from '../image/geometry';
import type {GrayImage} from '../image/GrayImage';
import {clampNumber, getMean, getMedian} from '../numbers';
import {detectLines} from './detectLines';
import {groupRows} from './groupRows';
import type {TextModels} from './models';
import type {ReadingPass} from './readingPasses';
import {LINE_HEIGHT, recognizeLines} from './recognizeLines';
import {removeShowThrough} from './removeShowThrough';
import type {TextLine, TextRow} from './TextLine';

type LineReader = (boxes: Box[], widthScale: number) => Promise<TextLine[]>;

// These limits exceed any receipt and bound the time spent on a page of dense text.
const MAX_ASPECT_RATIO = 36;
const MAX_LINE_COUNT = 160;

const PROBE_LINE_COUNT = 4;
const PROBE_ASPECT_RATIO = 6;
const PROBE_WIDTH_SCALE = 0.9;
const MIN_WIDTH_SCALE = 0.55;
const MAX_WIDTH_SCALE = 1.5;
const MAX_RETRY_COUNT = 12;
const RETRY_WIDTH_FACTOR = 1.4;
const RETRY_PADDING_RATIO = 0.06;
/** The recognizer emits one class per 8 pixels and needs a blank between equal digits. */
const SAFE_CHARACTER_WIDTH = 14;
const RELIABLE_CONFIDENCE = 0.85;
const MIN_LINE_CONFIDENCE = 0.6;
/** An amount, date, time or short count, unlike a serial number. */
const VALUE_PATTERN = /\d ?[.,:] ?\d|^\d{1,4}\b/;

function getAspectRatio(box: Box): number {
  return box.width / box.height;
}

/** Returns the mean character width in recognizer pixels at a width scale of 1. */
function getCharacterWidth({box, text}: TextLine): number {
  return (getAspectRatio(box) * LINE_HEIGHT) / (text.length + 1);
}

function getMeanConfidence(lines: TextLine[]): number {
  return getMean(lines.map(line => line.confidence));
}

function getLowestConfidence(line: TextLine): number {
  return Math.min(line.confidence, line.digitConfidence);
}

function countDigits({text}: TextLine): number {
  return text.replace(/\D/g, '').length;
}

/** Reads a few boxes, and upside down as well if they read badly. */
async function readProbe(
  readLines: LineReader,
  boxes: Box[],
): Promise<{lines: TextLine[]; isFlipped: boolean}> {
  const lines = await readLines(boxes, PROBE_WIDTH_SCALE);
  if (getMeanConfidence(lines) < RELIABLE_CONFIDENCE) {
    const flippedLines = await readLines(boxes.map(flipBox), PROBE_WIDTH_SCALE);
    if (getMeanConfidence(flippedLines) > getMeanConfidence(lines)) {
      return {lines: flippedLines, isFlipped: true};
    }
  }
  return {lines, isFlipped: false};
}

/** A dropped digit does not lower the confidence, so a reliable retry with more digits wins. */
function isBetterReading(retry: TextLine, line: TextLine): boolean {
  const confidence = getLowestConfidence(retry);
  return (
    countDigits(retry) >= countDigits(line) &&
    confidence >= Math.min(getLowestConfidence(line), RELIABLE_CONFIDENCE)
  );
}

/** Reads uncertain or cramped values again, wider and with more margin. */
async function retryValues(
  readLines: LineReader,
  lines: TextLine[],
  widthScale: number,
): Promise<TextLine[]> {
  const uncertainLines = lines
    .filter(line => VALUE_PATTERN.test(line.text))
    .filter(
      line =>
        getLowestConfidence(line) < RELIABLE_CONFIDENCE ||
        getCharacterWidth(line) * widthScale < SAFE_CHARACTER_WIDTH,
    )
    .sort((a, b) => getLowestConfidence(a) - getLowestConfidence(b))
    .slice(0, MAX_RETRY_COUNT);
  const boxes = uncertainLines.map(({box}) => {
    const padding = box.height * RETRY_PADDING_RATIO;
    return padBox(box, padding, padding);
  });
  const retries = await readLines(boxes, widthScale * RETRY_WIDTH_FACTOR);
  return lines.map(line => {
    const retry = retries[uncertainLines.indexOf(line)];
    return retry && isBetterReading(retry, line)
      ? {...retry, box: line.box}
      : line;
  });
}

/** Returns the text of `image` in reading order, at any rotation. */
export async function readText(
  models: TextModels,
  image: GrayImage,
  pass: ReadingPass,
): Promise<TextRow[]> {
  const readLines: LineReader = (boxes, widthScale) =>
    recognizeLines(models, image, boxes, widthScale);
  const getProbeDistance = (box: Box): number =>
    Math.abs(getAspectRatio(box) - PROBE_ASPECT_RATIO);
  const detectedBoxes = await detectLines(models.detector, image, pass);
  const boxes = removeShowThrough(image, detectedBoxes)
    .filter(box => getAspectRatio(box) <= MAX_ASPECT_RATIO)
    .sort((a, b) => getProbeDistance(a) - getProbeDistance(b));

  // The first lines reveal the orientation of the page and the width of its font.
  const probe = await readProbe(readLines, boxes.slice(0, PROBE_LINE_COUNT));
  const widthScale = clampNumber(
    pass.characterWidth / getMedian(probe.lines.map(getCharacterWidth)),
    MIN_WIDTH_SCALE,
    MAX_WIDTH_SCALE,
  );
  const keptLines = widthScale <= PROBE_WIDTH_SCALE ? probe.lines : [];
  const otherBoxes = boxes.slice(keptLines.length, MAX_LINE_COUNT);
  const otherLines = await readLines(
    probe.isFlipped ? otherBoxes.map(flipBox) : otherBoxes,
    widthScale,
  );

  const lines = await retryValues(
    readLines,
    [...keptLines, ...otherLines],
    widthScale,
  );
  return groupRows(
    lines.filter(
      line =>
        line.confidence >= MIN_LINE_CONFIDENCE && /[a-z\d]/i.test(line.text),
    ),
  );
}
