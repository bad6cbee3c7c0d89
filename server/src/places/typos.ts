import type {QueryWord, WordVariant} from './queryWords';
import {expandAbbreviation, getStreetParts} from './terms';
import type {Vocabulary} from './Vocabulary';

// Above the highest distance cost, so "Homburg" is not read as a nearby "Hamburg".
const COST_PER_EDIT = 1.2;
const MISSPELLED_PREFIX_COST = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MIN_MISSPELLED_PREFIX_LENGTH = 5;
const MAX_VARIANT_COUNT = 100;

function getEditLimit(text: string): number {
  if (/\d/.test(text) || text.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return 0;
  }
  // The suffix does not count: "Waldstraße" and "Feldstraße" are different streets.
  const [stem] = getStreetParts(text);
  return stem.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

function addVariants(word: QueryWord, variants: WordVariant[]): QueryWord {
  return {
    ...word,
    variants: [...word.variants, ...variants.slice(0, MAX_VARIANT_COUNT)],
  };
}

/** Lets each word also match the terms within `maxEditCount` edits, or fewer if it is short. */
export function allowTypos(
  words: QueryWord[],
  vocabulary: Vocabulary,
  maxEditCount: number,
): QueryWord[] {
  return words.map(word => {
    const editLimit = Math.min(maxEditCount, getEditLimit(word.text));
    const variants = vocabulary
      .findSimilarTerms(expandAbbreviation(word.text), editLimit)
      .map(({term, editCount}) => ({
        term,
        isPrefix: false,
        cost: editCount * COST_PER_EDIT,
      }));
    return addVariants(word, variants);
  });
}

/** Lets the last word be both unfinished and misspelled. */
export function allowMisspelledPrefix(
  words: QueryWord[],
  vocabulary: Vocabulary,
): QueryWord[] {
  const lastWord = words[words.length - 1];
  if (
    lastWord.text.length < MIN_MISSPELLED_PREFIX_LENGTH ||
    getEditLimit(lastWord.text) === 0
  ) {
    return words;
  }
  const variants = vocabulary
    .findSimilarPrefixes(lastWord.text)
    .map(term => ({term, isPrefix: true, cost: MISSPELLED_PREFIX_COST}));
  return words.with(-1, addVariants(lastWord, variants));
}
