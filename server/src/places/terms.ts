import {foldText} from '@bonparat/contract';

import type {IndexedPlace} from './indexFormat';

export interface PlaceTerms {
  name: string[];
  street: string[];
  locality: string[];
}

/** Endings that people write both joined and apart, as in "Linzergasse" and "Linzer Gasse". */
const COMPOUND_SUFFIXES = [
  'strasse',
  'gasse',
  'weg',
  'platz',
  'allee',
  'ring',
  'damm',
  'ufer',
  'graben',
  'markt',
  'spar',
];

const COMPOUND_PATTERN = new RegExp(
  `^(.{2,})(${COMPOUND_SUFFIXES.join('|')})$`,
);

const ALDI_REGIONS = ['sud', 'nord'];

const SYNONYMS = new Map([
  ['st', 'sankt'],
  ['sankt', 'st'],
  ['dr', 'doktor'],
  ['doktor', 'dr'],
]);

/** Returns the folded words of `text`: "Denn's, Kaistr12" gives "denns", "kaistr" and "12". */
export function splitWords(text: string): string[] {
  return foldText(text.replace(/['’´`]/g, ''))
    .replace(/(?<=[a-z]{3})(?=\d)|(?<=\d)(?=[a-z]{3})/g, ' ')
    .split(' ')
    .filter(Boolean);
}

export function expandAbbreviation(word: string): string {
  return word.replace(/str$/, 'strasse');
}

export function isCompoundSuffix(word: string): boolean {
  return COMPOUND_SUFFIXES.includes(expandAbbreviation(word));
}

function splitCompound(word: string): string[] {
  return COMPOUND_PATTERN.exec(word)?.slice(1) ?? [word];
}

/** Returns "kai" and "strasse" for "Kaistraße", "Kaistr." and "Kai-Straße" alike. */
export function getStreetParts(street: string): string[] {
  return splitWords(street).map(expandAbbreviation).flatMap(splitCompound);
}

/** Returns a key that all spellings of `street` share. */
export function getStreetKey(street: string): string {
  return getStreetParts(street).join('');
}

/** Returns the words of `text` in every form that a query may use: as written, split and joined. */
function getTerms(text: string): string[] {
  const words = splitWords(text).map(expandAbbreviation);
  const terms = new Set([...words, ...words.flatMap(splitCompound)]);
  words.forEach((word, index) => {
    terms.add(SYNONYMS.get(word) ?? word);
    if (index > 0 && isCompoundSuffix(word)) {
      terms.add(words[index - 1] + word);
    }
  });
  if (words.length > 1) {
    terms.add(words.join(''));
  }
  return [...terms];
}

export function getPlaceTerms(place: IndexedPlace): PlaceTerms {
  const name = [place.name, place.brand].flatMap(getTerms);
  // Many branches of Aldi Süd and Aldi Nord are tagged only "Aldi".
  if (
    name.includes('aldi') &&
    !ALDI_REGIONS.some(region => name.includes(region))
  ) {
    name.push(...ALDI_REGIONS);
  }
  return {
    name,
    street: getTerms(place.street),
    locality: [place.postcode, place.city, place.suburb].flatMap(getTerms),
  };
}
