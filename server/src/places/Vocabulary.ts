/* eslint-disable no-bitwise -- Letter sets are bit masks. */
import {distance} from 'fastest-levenshtein';

const MAX_SUPPORTED_EDIT_COUNT = 2;

/** Terms of one length and initial. One string needs far less memory than an array. */
export interface TermGroup {
  termLength: number;
  concatenatedTerms: string;
}

function getTerm(group: TermGroup, index: number): string {
  const offset = index * group.termLength;
  return group.concatenatedTerms.slice(offset, offset + group.termLength);
}

function getLetterSet(text: string): number {
  let letterSet = 0;
  for (let index = 0; index < text.length; index++) {
    letterSet |= 1 << text.charCodeAt(index) % 32;
  }
  return letterSet;
}

/** Returns whether `letterSet` has more than `maxCount` letters that `otherSet` lacks. */
function hasExtraLetters(
  letterSet: number,
  otherSet: number,
  maxCount: number,
): boolean {
  let extraLetters = letterSet & ~otherSet;
  for (let count = 0; count < maxCount; count++) {
    extraLetters &= extraLetters - 1;
  }
  return extraLetters !== 0;
}

/** Returns a function for the Levenshtein distance from `word`, with one transposition as 1. */
function createEditCounter(word: string): (term: string) => number {
  const transpositions = Array.from(
    {length: word.length - 1},
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
  return term => {
    const editCount = distance(word, term);
    // A transposition saves one edit, so a larger distance stays above any limit in use.
    if (editCount > MAX_SUPPORTED_EDIT_COUNT + 1) {
      return editCount;
    }
    return Math.min(
      editCount,
      ...transpositions.map(spelling => 1 + distance(spelling, term)),
    );
  };
}

/** The terms of the place index, for spelling correction. */
export class Vocabulary {
  // Each letter that only one of two words has takes an edit, so comparing letter sets
  // rules out most terms before the slower edit distance runs.
  private readonly groups: (TermGroup & {letterSets: Int32Array})[];

  constructor(groups: TermGroup[]) {
    this.groups = groups.map(group => ({
      ...group,
      letterSets: new Int32Array(
        group.concatenatedTerms.length / group.termLength,
      ).map((_, index) => getLetterSet(getTerm(group, index))),
    }));
  }

  /** Returns the terms that are 1 to `maxEditCount` edits from `word`, closest first. */
  findSimilarTerms(word: string, maxEditCount: number): string[] {
    const wordLetters = getLetterSet(word);
    const countEdits = createEditCounter(word);
    const groups = this.groups.filter(
      group => Math.abs(group.termLength - word.length) <= maxEditCount,
    );
    const similarTerms: string[] = [];
    for (const group of groups) {
      const {letterSets} = group;
      for (let index = 0; index < letterSets.length; index++) {
        if (
          hasExtraLetters(wordLetters, letterSets[index], maxEditCount) ||
          hasExtraLetters(letterSets[index], wordLetters, maxEditCount)
        ) {
          continue;
        }
        const term = getTerm(group, index);
        const editCount = countEdits(term);
        if (editCount > 0 && editCount <= maxEditCount) {
          similarTerms.push(term);
        }
      }
    }
    return similarTerms.sort(
      (left, right) => countEdits(left) - countEdits(right),
    );
  }

  /** Returns the prefixes of longer terms that are one edit from `word` and share its initial. */
  findSimilarPrefixes(word: string): string[] {
    const wordLetters = getLetterSet(word);
    const countEdits = createEditCounter(word);
    const groups = this.groups.filter(
      group =>
        group.termLength > word.length &&
        group.concatenatedTerms[0] === word[0],
    );
    const longestPrefixes = new Set<string>();
    for (const group of groups) {
      group.letterSets.forEach((termLetters, index) => {
        if (!hasExtraLetters(wordLetters, termLetters, 1)) {
          longestPrefixes.add(getTerm(group, index).slice(0, word.length + 1));
        }
      });
    }
    const prefixes = [...longestPrefixes].flatMap(prefix => [
      prefix,
      prefix.slice(0, -1),
      prefix.slice(0, -2),
    ]);
    return [...new Set(prefixes)].filter(prefix => countEdits(prefix) === 1);
  }
}
