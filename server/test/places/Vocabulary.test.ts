import assert from 'node:assert/strict';
import {it} from 'node:test';
import fc from 'fast-check';
import {distance} from 'fastest-levenshtein';

import {Vocabulary} from '../../src/places/Vocabulary';

function createVocabulary(terms: string[]) {
  return new Vocabulary(
    terms.map(term => ({termLength: term.length, concatenatedTerms: term})),
  );
}

it('misses no term that a comparison with every term finds', () => {
  const words = fc.string({
    unit: fc.constantFrom(...'abcdez'),
    minLength: 3,
    maxLength: 6,
  });

  fc.assert(
    fc.property(
      fc.uniqueArray(words, {minLength: 50}),
      words,
      (terms, word) => {
        const expectedTerms = terms.filter(
          term => term !== word && distance(word, term) <= 2,
        );
        const similarTerms = createVocabulary(terms).findSimilarTerms(word, 2);
        assert.deepEqual(
          expectedTerms.filter(term => !similarTerms.includes(term)),
          [],
        );
      },
    ),
    {seed: 1},
  );
});

it('counts a transposition as one edit', () => {
  assert.deepEqual(
    createVocabulary(['lidl', 'lodz']).findSimilarTerms('ldil', 1),
    ['lidl'],
  );
});

it('corrects an unfinished word', () => {
  assert.deepEqual(
    createVocabulary(['bahnhof', 'baumweg']).findSimilarPrefixes('bhanh'),
    ['bahnh'],
  );
});
