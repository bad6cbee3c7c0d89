import type {Coordinates, Place} from '@bonparat/contract';

import {hasAddress, hasShopName, type PlaceMatch} from './matchPlace';
import type {PlaceIndex} from './PlaceIndex';
import {PlaceMatcher} from './PlaceMatcher';
import {parseQuery, type QueryWord} from './queryWords';
import {rankMatch} from './ranking';
import {selectResults} from './selectResults';
import {allowDoubleTypo, allowMisspelledPrefix, allowTypo} from './typos';
import type {Vocabulary} from './Vocabulary';

/** Returns the queries that result from removing one space, as in "trink gut". */
function joinAdjacentWords(words: QueryWord[]): QueryWord[][] {
  const texts = words.map(word => word.text);
  return texts
    .slice(1)
    .map((text, index) =>
      parseQuery(texts.toSpliced(index, 2, texts[index] + text).join(' ')),
    );
}

/** Reads `typedWords` more and more loosely until something matches. */
function findMatches(
  typedWords: QueryWord[],
  matcher: PlaceMatcher,
  vocabulary: Vocabulary,
): PlaceMatch[] {
  const literalMatches = matcher.matchAllKeywords(typedWords);
  if (literalMatches.some(match => hasShopName(match) || hasAddress(match))) {
    return literalMatches;
  }

  const correctedWords = typedWords.map(word => allowTypo(word, vocabulary));
  let matches = matcher.matchAllKeywords(correctedWords);
  if (literalMatches.length > 0) {
    // In a whole country a misspelled shop often spells some street: "lidel", "Lidelstraße".
    return [...literalMatches, ...matches.filter(hasShopName)];
  }
  if (matches.length === 0) {
    matches = joinAdjacentWords(typedWords).flatMap(words =>
      matcher.matchAllKeywords(words),
    );
  }
  if (matches.length === 0) {
    const words = correctedWords.map(word => allowDoubleTypo(word, vocabulary));
    const lastWord = allowMisspelledPrefix(words[words.length - 1], vocabulary);
    matches = matcher.matchAllKeywords(words.with(-1, lastWord));
  }
  return matches.length > 0 ? matches : matcher.matchAddress(typedWords);
}

/** Returns the shops, streets and houses that match `query`, best first. */
export function searchPlaces(
  placeIndex: PlaceIndex,
  query: string,
  position: Coordinates | null,
): Place[] {
  const words = parseQuery(query);
  if (words.length === 0) {
    return [];
  }
  const matcher = new PlaceMatcher(placeIndex, position);
  const matches = findMatches(words, matcher, placeIndex.vocabulary);
  return selectResults(
    matches.map(match => rankMatch(placeIndex, match, position)),
  );
}
