import type {Place} from '@bonparat/contract';

import type {Coordinates} from '../geometry';
import {type IndexedPlace, PLACE_KINDS} from './indexFormat';
import {
  buildAddressExpressions,
  buildWordExpressions,
} from './matchExpressions';
import {hasAddress, hasAllKeywords, matchPlace} from './matchPlace';
import {MAX_CANDIDATE_COUNT, type PlaceIndex} from './PlaceIndex';
import {parseQuery, type QueryWord} from './queryWords';
import {MATCH_TYPE_COSTS, type RankedPlace, rankMatch} from './ranking';
import {selectResults} from './selectResults';
import {allowMisspelledPrefix, allowTypos} from './typos';

function removePrefixVariants(word: QueryWord): QueryWord {
  return {
    ...word,
    variants: word.variants.filter(variant => !variant.isPrefix),
  };
}

/** Returns the queries that result from removing one space, as in "trink gut". */
function joinAdjacentWords(words: QueryWord[]): QueryWord[][] {
  const texts = words.map(word => word.text);
  return texts
    .slice(1)
    .map((text, index) =>
      parseQuery(texts.toSpliced(index, 2, texts[index] + text).join(' ')),
    );
}

/** Finds shops, streets and houses, reading `query` more loosely until something matches. */
export function searchPlaces(
  placeIndex: PlaceIndex,
  query: string,
  position: Coordinates | null,
): Place[] {
  function findCandidates(expressions: string[]): IndexedPlace[] {
    return expressions.flatMap(expression =>
      PLACE_KINDS.flatMap(kind =>
        placeIndex.findPlaces(expression, kind, position),
      ),
    );
  }

  function searchAllKeywords(words: QueryWord[]): RankedPlace[] {
    const candidates = findCandidates(buildWordExpressions(words));
    if (candidates.length >= MAX_CANDIDATE_COUNT) {
      // Prefix matches may have displaced the matches of whole words.
      candidates.push(
        ...findCandidates(
          buildWordExpressions(words.map(removePrefixVariants)),
        ),
      );
    }
    return candidates
      .map(place => matchPlace(place, words))
      .filter(hasAllKeywords)
      .map(match => rankMatch(placeIndex, match, position));
  }

  /** Finds an address next to words that the data lacks, such as an unmapped shop or a district. */
  function searchAddress(words: QueryWord[]): RankedPlace[] {
    return findCandidates(buildAddressExpressions(words))
      .map(place => matchPlace(place, words))
      .filter(hasAddress)
      .map(match => rankMatch(placeIndex, match, position));
  }

  const typedWords = parseQuery(query);
  if (typedWords.length === 0) {
    return [];
  }
  const {vocabulary} = placeIndex;
  const results = searchAllKeywords(typedWords);
  // In a whole country most typos spell some street, so such a match does not end the search.
  if (results.every(result => result.cost >= MATCH_TYPE_COSTS.street)) {
    results.push(...searchAllKeywords(allowTypos(typedWords, vocabulary, 1)));
  }
  if (results.length === 0) {
    results.push(...joinAdjacentWords(typedWords).flatMap(searchAllKeywords));
  }
  if (results.length === 0) {
    results.push(
      ...searchAllKeywords(
        allowMisspelledPrefix(
          allowTypos(typedWords, vocabulary, 2),
          vocabulary,
        ),
      ),
    );
  }
  if (results.length === 0) {
    results.push(...searchAddress(typedWords));
  }
  return selectResults(results);
}
