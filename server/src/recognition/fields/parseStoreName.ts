import {CHAINS, foldText} from '@bonparat/contract';
import {distance} from 'fastest-levenshtein';
import type {TextLine, TextRow} from '../text/TextLine';
import {findAmounts} from './findAmounts';
import {hasKeyword} from './vocabulary';

const HEADER_ROW_COUNT = 5;
const MIN_FUZZY_NAME_LENGTH = 7;
const MIN_NAME_CONFIDENCE = 0.88;
const NAME_PATTERN = /^\p{L}[\p{L}&'.\- ]{3,39}$/u;
const LEGAL_FORM_PATTERN = /(GmbH| (AG|KG|[oO]HG|e\. ?[KU])\b).*$/;
const POSTCODE_PATTERN = /^([AD]-)?\d{4,5} ?\p{L}{3}/u;
/** Words that the recognizer may join to a chain's name. */
const NAME_SUFFIXES = [
  'markt',
  'marken',
  'gmbh',
  'kg',
  'ag',
  'center',
  'city',
  'filiale',
  'drogerie',
  'Österreich',
];

/** Folds `text`, and also the characters that the recognizer confuses. */
function toMatchKey(text: string): string {
  return foldText(text.replaceAll('0', 'o')).replace(/[1l]/g, 'i');
}

/** Longest first, so that "BILLA PLUS" wins over "BILLA". */
const CHAIN_MATCHERS = CHAINS.map(({name}) => {
  const key = toMatchKey(name).replaceAll(' ', '');
  const suffixes = NAME_SUFFIXES.map(toMatchKey).join('|');
  // The lookahead excludes streets such as "Hofer Straße".
  const pattern = new RegExp(
    String.raw`\b${[...key].join(' ?')}(\b|${suffixes})(?! str(a[bs]|\b))`,
  );
  return {name, key, pattern};
}).sort((a, b) => b.key.length - a.key.length);

/** Restores the space in "CornerMarket" and "EDEKASchmidt". */
function splitJoinedWords(text: string): string {
  return text.replace(/(\p{Ll}{3}|\p{Lu}{3})(\p{Lu}\p{Ll}{2})/gu, '$1 $2');
}

function findChain(text: string): string | undefined {
  const textKey = toMatchKey(splitJoinedWords(text));
  return CHAIN_MATCHERS.find(
    ({key, pattern}) =>
      pattern.test(textKey) ||
      (key.length >= MIN_FUZZY_NAME_LENGTH &&
        distance(key, textKey.replaceAll(' ', '')) <= 1),
  )?.name;
}

function isAfterName({text}: TextLine): boolean {
  return (
    POSTCODE_PATTERN.test(text) ||
    hasKeyword(text, 'street', 'tableHeader', 'fieldLabel') ||
    findAmounts(text).length > 0
  );
}

/** Returns the first header line above the address that is no title or greeting. */
function findHeaderName(rows: TextRow[]): string | null {
  for (const line of rows
    .slice(0, HEADER_ROW_COUNT)
    .flatMap(row => row.lines)) {
    if (isAfterName(line)) {
      return null;
    }
    const name = splitJoinedWords(
      line.text.replace(LEGAL_FORM_PATTERN, ''),
    ).trim();
    if (
      NAME_PATTERN.test(name) &&
      line.confidence >= MIN_NAME_CONFIDENCE &&
      !hasKeyword(
        name,
        'depositTitle',
        'greeting',
        'total',
        'container',
        'crate',
      )
    ) {
      return name;
    }
  }
  return null;
}

/** Returns the topmost known chain, else the name in the header, else null. */
export function parseStoreName(rows: TextRow[]): string | null {
  const chainName = rows
    // "Netto" is also a column of the tax table, and brands occur in item names.
    .filter(
      ({text}) => !hasKeyword(text, 'tax') && findAmounts(text).length === 0,
    )
    .map(({text}) => findChain(text))
    .find(Boolean);
  return chainName ?? findHeaderName(rows);
}
