import type {QueryWord, WordVariant} from './queryWords';
import {expandAbbreviation, isCompoundSuffix} from './terms';
import type {Vocabulary} from './Vocabulary';

// Above the highest distance cost, so "Homburg" is not read as a nearby "Hamburg".
const TYPO_COST = 1.2;
const UNLIKELY_TYPO_COST = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MIN_MISSPELLED_PREFIX_LENGTH = 5;
const MAX_VARIANT_COUNT = 100;

// "wge" means "weg", and FTS5 is slow to merge many other corrections with such a term.
const FREQUENT_TERMS = ['strasse', 'weg', 'gasse'];

function getEditLimit({text, stem, role}: QueryWord): number {
  if (
    role !== 'keyword' ||
    isCompoundSuffix(text) ||
    /\d/.test(text) ||
    text.length < MIN_LENGTH_FOR_ONE_EDIT
  ) {
    return 0;
  }
  // The suffix does not count: "Waldstraße" and "Feldstraße" are different streets.
  return stem.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

function addVariants(
  word: QueryWord,
  terms: string[],
  reading: Omit<WordVariant, 'term'>,
): QueryWord {
  const frequentTerms = terms.filter(term => FREQUENT_TERMS.includes(term));
  const variants = [
    ...new Set(frequentTerms.length > 0 ? frequentTerms : terms),
  ]
    .slice(0, MAX_VARIANT_COUNT)
    .map(term => ({term, ...reading}));
  return {...word, variants: [...word.variants, ...variants]};
}

function findCorrections(
  word: QueryWord,
  vocabulary: Vocabulary,
  editCount: number,
): string[] {
  if (getEditLimit(word) < editCount) {
    return [];
  }
  return [...new Set([word.text, word.typedLetters])].flatMap(spelling =>
    vocabulary.findSimilarTerms(expandAbbreviation(spelling), editCount),
  );
}

/** Lets `word` also match the terms that are one edit away. */
export function allowTypo(word: QueryWord, vocabulary: Vocabulary): QueryWord {
  const terms = findCorrections(word, vocabulary, 1);
  return addVariants(word, terms, {isPrefix: false, cost: TYPO_COST});
}

/** Lets a long `word` also match the terms that are two edits away. */
export function allowDoubleTypo(
  word: QueryWord,
  vocabulary: Vocabulary,
): QueryWord {
  const terms = findCorrections(word, vocabulary, 2);
  return addVariants(word, terms, {isPrefix: false, cost: UNLIKELY_TYPO_COST});
}

/** Lets `word` be both unfinished and misspelled. */
export function allowMisspelledPrefix(
  word: QueryWord,
  vocabulary: Vocabulary,
): QueryWord {
  if (
    word.text.length < MIN_MISSPELLED_PREFIX_LENGTH ||
    getEditLimit(word) === 0
  ) {
    return word;
  }
  const prefixes = vocabulary.findSimilarPrefixes(word.text);
  return addVariants(word, prefixes, {
    isPrefix: true,
    cost: UNLIKELY_TYPO_COST,
  });
}
