import type {Coordinates} from '@bonparat/contract';

import {type IndexedPlace, PLACE_KINDS} from './indexFormat';
import {
  buildAddressExpressions,
  buildWordExpressions,
} from './matchExpressions';
import {
  hasAddress,
  hasAllKeywords,
  matchPlace,
  type PlaceMatch,
} from './matchPlace';
import {MAX_CANDIDATE_COUNT, type PlaceIndex} from './PlaceIndex';
import type {QueryWord} from './queryWords';

function removePrefixVariants(word: QueryWord): QueryWord {
  return {
    ...word,
    variants: word.variants.filter(variant => !variant.isPrefix),
  };
}

/** Looks up the readings of one query, which often share an FTS5 expression. */
export class PlaceMatcher {
  private readonly candidatesByExpression = new Map<string, IndexedPlace[]>();
  private readonly placeIndex: PlaceIndex;
  private readonly position: Coordinates | null;

  constructor(placeIndex: PlaceIndex, position: Coordinates | null) {
    this.placeIndex = placeIndex;
    this.position = position;
  }

  matchAllKeywords(words: QueryWord[]): PlaceMatch[] {
    const candidates = this.findCandidates(buildWordExpressions(words));
    if (candidates.length >= MAX_CANDIDATE_COUNT) {
      // Prefix matches may have displaced the matches of whole words.
      const wholeWords = words.map(removePrefixVariants);
      candidates.push(...this.findCandidates(buildWordExpressions(wholeWords)));
    }
    return candidates
      .map(place => matchPlace(place, words))
      .filter(hasAllKeywords);
  }

  /** Finds an address next to words that the data lacks, such as an unmapped shop or a district. */
  matchAddress(words: QueryWord[]): PlaceMatch[] {
    return this.findCandidates(buildAddressExpressions(words))
      .map(place => matchPlace(place, words))
      .filter(hasAddress);
  }

  private findCandidates(expressions: string[]): IndexedPlace[] {
    return expressions.flatMap(expression => {
      const candidates =
        this.candidatesByExpression.get(expression) ??
        PLACE_KINDS.flatMap(kind =>
          this.placeIndex.findPlaces(expression, kind, this.position),
        );
      this.candidatesByExpression.set(expression, candidates);
      return candidates;
    });
  }
}
