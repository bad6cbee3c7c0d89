import {foldText} from '@bonparat/contract';
import type {TextLine, TextRow} from '../text/TextLine';
import {hasKeyword} from './vocabulary';

interface Candidate {
  date: string;
  time: string | null;
  line: TextLine;
}

// A year may run into the time, as in "17.04.202610:19:34".
const YEAR = String.raw`(?<year>20\d\d|\d\d)(?=$|[^\d:]|\d\d:)`;
const START = String.raw`(?<=^|\D|:\d\d)`;
const DATE_PATTERNS = [
  String.raw`${START}(?<year>20\d\d)-(?<month>\d\d)-(?<day>\d\d)(?=$|[^\d-]|\d\d:)`,
  String.raw`${START}(?<day>\d\d?) ?[.,/] ?(?<month>\d\d?) ?[.,/] ?${YEAR}`,
  String.raw`${START}(?<!-)(?<day>\d\d)-(?<month>\d\d)-${YEAR}(?!-)`,
  String.raw`${START}(?<day>\d\d?)[-. ]+(?<month>[a-z0][a-zä0][a-z2]{1,7})[-. ]+${YEAR}`,
].map(source => new RegExp(source, 'i'));
const TIME_PATTERN =
  /(?<!\d:?)([01]?\d|2[0-3])[:;] ?([0-5]\d)(?:[:;] ?([0-5]\d))?/;
const MONTH_PATTERNS = [
  /^jan/,
  /^feb/,
  /^(mar|mrz)/,
  /^apr/,
  /^ma[ily]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[kc]t/,
  /^nov/,
  /^de[zc]/,
];
/** Euro receipts exist since this date. */
const MIN_DATE = '2002-01-01';
/** The receipt's local date can be ahead of UTC. */
const FUTURE_TOLERANCE_MS = 2 * 60 * 60 * 1000;
const MIN_DIGIT_CONFIDENCE = 0.8;

/** Returns 1 to 12, or 0 for an unknown name. */
function parseMonth(text: string): number {
  if (/^\d+$/.test(text)) {
    return Number(text);
  }
  const name = foldText(text).replaceAll('0', 'o').replaceAll('2', 'z');
  return MONTH_PATTERNS.findIndex(pattern => pattern.test(name)) + 1;
}

function formatDate(groups: Record<string, string>, now: Date): string | null {
  const monthIndex = parseMonth(groups.month) - 1;
  const year = Number(groups.year.padStart(4, '20'));
  const date = new Date(Date.UTC(year, monthIndex, Number(groups.day)));
  const isoDate = date.toISOString().slice(0, 10);
  const isValid =
    date.getUTCMonth() === monthIndex &&
    isoDate >= MIN_DATE &&
    date.getTime() <= now.getTime() + FUTURE_TOLERANCE_MS;
  return isValid ? isoDate : null;
}

function findTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text);
  // Two times on one row are opening hours.
  if (!match || TIME_PATTERN.test(text.replace(match[0], ''))) {
    return null;
  }
  const [, hours, minutes, seconds = '00'] = match;
  return `${hours.padStart(2, '0')}:${minutes}:${seconds}`;
}

function findCandidates(
  rows: TextRow[],
  index: number,
  now: Date,
): Candidate[] {
  const {text, lines} = rows[index];
  const previousText = rows[index - 1]?.text ?? '';
  const nextText = rows[index + 1]?.text ?? '';
  return lines.flatMap(line =>
    DATE_PATTERNS.flatMap(pattern => {
      const match = pattern.exec(line.text);
      const date = match?.groups && formatDate(match.groups, now);
      if (!date || line.digitConfidence < MIN_DIGIT_CONFIDENCE) {
        return [];
      }
      const label = text.slice(0, text.indexOf(match[0])) || previousText;
      if (hasKeyword(label, 'expiry')) {
        return [];
      }
      const time =
        findTime(text.replace(match[0], ' ')) ??
        findTime(nextText) ??
        findTime(previousText);
      return [{date, time, line}];
    }),
  );
}

/** Returns the local issue time as `YYYY-MM-DDTHH:mm:ss`, the date alone, or null. */
export function parseIssuedAt(rows: TextRow[], now: Date): string | null {
  const candidates = rows
    .flatMap((_row, index) => findCandidates(rows, index, now))
    .sort((a, b) => b.line.digitConfidence - a.line.digitConfidence);
  const timestamp = candidates.find(candidate => candidate.time !== null);
  if (timestamp) {
    return `${timestamp.date}T${timestamp.time}`;
  }
  const dates = new Set(candidates.map(candidate => candidate.date));
  return dates.size === 1 ? candidates[0].date : null;
}
