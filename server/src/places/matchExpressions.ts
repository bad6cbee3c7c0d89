import type {QueryWord} from './queryWords';
import {isCompoundSuffix} from './terms';

// The shortest prefix index; a single letter would read a large part of the data.
const MIN_PREFIX_LENGTH = 2;

// Each word makes a query slower, and the ranking checks the omitted ones.
const MAX_EXPRESSION_WORD_COUNT = 4;

// Terms hold only a-z and 0-9, and the quotes keep FTS5 from reading one as an operator.
function formatWord(word: QueryWord): string {
  const phrases = word.variants.map(({term, isPrefix}) =>
    isPrefix && term.length >= MIN_PREFIX_LENGTH ? `"${term}"*` : `"${term}"`,
  );
  return `(${[...new Set(phrases)].join(' OR ')})`;
}

function estimateSelectivity({text}: QueryWord): number {
  return isCompoundSuffix(text) ? 0 : text.length;
}

function formatConjunction(words: QueryWord[]): string {
  const operands = words
    .toSorted(
      (left, right) => estimateSelectivity(right) - estimateSelectivity(left),
    )
    .map(formatWord);
  return [...new Set(operands)]
    .slice(0, MAX_EXPRESSION_WORD_COUNT)
    .join(' AND ');
}

/**
 * Returns FTS5 queries for all words, for all but the numbers, and for the keywords alone.
 * The last one includes the others, but can have more matches than are read: "Am Markt 5, Köln".
 */
export function buildWordExpressions(words: QueryWord[]): string[] {
  const expressions = [
    words,
    words.filter(word => word.role !== 'number'),
    words.filter(word => word.role === 'keyword'),
  ].map(formatConjunction);
  return [...new Set(expressions)].filter(Boolean);
}

/** Returns an FTS5 query for one keyword in the street and one in the locality, if there are two. */
export function buildAddressExpressions(words: QueryWord[]): string[] {
  const keywords = words.filter(
    word =>
      word.role === 'keyword' &&
      word.text.length > MIN_PREFIX_LENGTH &&
      !isCompoundSuffix(word.text),
  );
  if (keywords.length < 2) {
    return [];
  }
  const anyKeyword = keywords.map(formatWord).join(' OR ');
  return [`street:(${anyKeyword}) AND locality:(${anyKeyword})`];
}
