import {foldText} from '@bonparat/contract';

import {expandAbbreviation, getStreetParts, splitWords} from './terms';

const MAX_WORD_COUNT = 16;
const LAST_WORD_PREFIX_COST = 0.3;
const INNER_WORD_PREFIX_COST = 0.6;

/** Words that people add to a name or an address, and that the data often lacks. */
const STOP_WORDS = new Set(
  splitWords(`
    in im am an auf bei beim zum zur der die das dem den des und nähe ecke
    at near on the and
    supermarkt supermarket markt discounter drogerie filiale laden store shop
    center city express plus marken discount
    gmbh co kg ohg ag nr hausnummer top stiege tür plz
    deutschland germany de österreich austria
  `),
);

/** One way to read a typed word; a lower cost is a more likely reading. */
export interface WordVariant {
  term: string;
  isPrefix: boolean;
  cost: number;
}

export interface QueryWord {
  text: string;
  /** `text` with each "e" that folding drops, which may be the typo, as in "stroe". */
  typedLetters: string;
  /** `text` without an ending such as "strasse". */
  stem: string;
  /** A place must match every keyword; the other words only affect its rank. */
  role: 'keyword' | 'number' | 'stopWord';
  variants: WordVariant[];
}

export function isStopWord(text: string): boolean {
  return text.length === 1 || STOP_WORDS.has(text);
}

function getRole(text: string): QueryWord['role'] {
  if (/^\d{1,3}[a-z]?$/.test(text)) {
    return 'number';
  }
  return isStopWord(text) ? 'stopWord' : 'keyword';
}

function findTypedLetters(text: string, query: string): string {
  const typedWord = query
    .split(/\P{L}+/u)
    .find(word => foldText(word) === text);
  return [...(typedWord ?? text)].map(foldText).join('');
}

function createWord(text: string, query: string, isLast: boolean): QueryWord {
  const role = getRole(text);
  const variants = [{term: expandAbbreviation(text), isPrefix: false, cost: 0}];
  if (isLast || role === 'keyword') {
    const cost = isLast ? LAST_WORD_PREFIX_COST : INNER_WORD_PREFIX_COST;
    variants.push({term: text, isPrefix: true, cost});
  }
  return {
    text,
    typedLetters: findTypedLetters(text, query),
    stem: getStreetParts(text)[0],
    role,
    variants,
  };
}

export function parseQuery(query: string): QueryWord[] {
  // Drops the country code of "A-5020", and reads "12 a" as "12a".
  const normalizedQuery = query
    .normalize()
    .replace(/(?<=^|[\s,])[AD]-(?=\d{4})/gi, '')
    .replace(/\b(\d{1,3}) ([a-z])(?=$|[\s,/])/gi, '$1$2');
  const texts = splitWords(normalizedQuery).slice(0, MAX_WORD_COUNT);
  return texts.map((text, index) =>
    createWord(text, normalizedQuery, index === texts.length - 1),
  );
}

export function matchesTerm(variant: WordVariant, term: string): boolean {
  return variant.isPrefix
    ? term.startsWith(variant.term)
    : term === variant.term;
}
