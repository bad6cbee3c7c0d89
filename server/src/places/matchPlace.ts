import type {IndexedPlace} from './indexFormat';
import {isStopWord, matchesTerm, type QueryWord} from './queryWords';
import {
  expandAbbreviation,
  getPlaceTerms,
  getStreetParts,
  type PlaceTerms,
} from './terms';

/** The cost of a word in each field of a place; Infinity where it does not match. */
export interface WordMatch {
  word: QueryWord;
  nameCost: number;
  streetCost: number;
  localityCost: number;
  lowestCost: number;
}

export interface PlaceMatch {
  place: IndexedPlace;
  wordMatches: WordMatch[];
  /** Whether the query has every part of the street's name, not only "Kölner" of "Kölner Platz". */
  hasWholeStreet: boolean;
}

const POSTAL_REGION_LENGTH = 2;

function matchWord(
  word: QueryWord,
  words: QueryWord[],
  terms: PlaceTerms,
): WordMatch {
  const exactTerm = expandAbbreviation(word.text);
  // In "Berliner Straße Berlin", the city must not count as a prefix of the street.
  const longerStems = words
    .map(other => other.stem)
    .filter(stem => stem.length > word.stem.length);

  function getCost(fieldTerms: string[]): number {
    const freeTerms = fieldTerms.filter(
      term =>
        term === exactTerm || !longerStems.some(stem => term.startsWith(stem)),
    );
    const variants = word.variants.filter(variant =>
      freeTerms.some(term => matchesTerm(variant, term)),
    );
    return Math.min(...variants.map(variant => variant.cost));
  }

  const nameCost = getCost(terms.name);
  const streetCost = getCost(terms.street);
  const localityCost = getCost(terms.locality);
  const lowestCost = Math.min(nameCost, streetCost, localityCost);
  return {word, nameCost, streetCost, localityCost, lowestCost};
}

export function matchPlace(
  place: IndexedPlace,
  words: QueryWord[],
): PlaceMatch {
  const terms = getPlaceTerms(place);
  const typedStreetTerms = words
    .flatMap(word => word.variants)
    .filter(variant => terms.street.some(term => matchesTerm(variant, term)))
    .map(variant => variant.term);
  return {
    place,
    wordMatches: words.map(word => matchWord(word, words, terms)),
    hasWholeStreet:
      typedStreetTerms.length > 0 &&
      getStreetParts(place.street).every(
        part =>
          isStopWord(part) ||
          typedStreetTerms.some(term => term.includes(part)),
      ),
  };
}

export function hasAllKeywords({wordMatches}: PlaceMatch): boolean {
  return wordMatches.every(
    ({word, lowestCost}) => word.role !== 'keyword' || lowestCost < Infinity,
  );
}

/** Returns whether a word other than "Markt" and the like matches the name better than the address. */
export function hasShopName({wordMatches}: PlaceMatch): boolean {
  return wordMatches.some(({word, nameCost, streetCost, localityCost}) => {
    const isWholeStopWord = word.role === 'stopWord' && nameCost === 0;
    return !isWholeStopWord && nameCost < Math.min(streetCost, localityCost);
  });
}

/** Returns whether the query has the street and locality of the place, and no distant postcode. */
export function hasAddress({
  place,
  wordMatches,
  hasWholeStreet,
}: PlaceMatch): boolean {
  const postalRegion = place.postcode.slice(0, POSTAL_REGION_LENGTH);
  const hasDistantPostcode = wordMatches.some(
    ({word: {text}}) =>
      /^\d+$/.test(text) &&
      text.length === place.postcode.length &&
      !text.startsWith(postalRegion),
  );
  const hasLocality = wordMatches.some(
    ({word, localityCost, streetCost}) =>
      word.role === 'keyword' && localityCost === 0 && streetCost > 0,
  );
  return hasWholeStreet && hasLocality && !hasDistantPostcode;
}
