import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {decodeCtc} from '../../src/recognition/text/decodeCtc';
import {groupRows} from '../../src/recognition/text/groupRows';
import {buildLine} from './support/textRows';

describe('decodeCtc', () => {
  const alphabet = [
    {classIndex: 0, character: ''},
    {classIndex: 1, character: '1'},
  ];
  const BLANK = [1, 0, 0];
  const ONE = [0, 1, 0];
  const decodeSteps = (...steps: number[][]) =>
    decodeCtc(new Float32Array(steps.flat()), 3, alphabet);

  it('repeats a character only after a blank', () => {
    assert.equal(decodeSteps(ONE, ONE, BLANK, ONE).text, '11');
  });

  it('ignores a class outside the alphabet', () => {
    assert.deepEqual(decodeSteps([0, 0.25, 0.75]), {
      text: '1',
      confidence: 0.25,
      digitConfidence: 0.25,
    });
  });
});

describe('groupRows', () => {
  it('orders an upside-down page by its own axes', () => {
    const angle = Math.PI;
    const rows = groupRows([
      buildLine('1,00', {x: 0, y: 0, angle}),
      buildLine('Summe', {x: 600, y: 0, angle}),
      buildLine('Pfandbon', {x: 300, y: 100, angle}),
    ]);

    assert.deepEqual(
      rows.map(row => row.text),
      ['Pfandbon', 'Summe  1,00'],
    );
  });

  it('pairs a price column that is shifted by over half a row', () => {
    const rows = groupRows([
      buildLine('Dose', {y: 0}),
      buildLine('Kiste', {y: 40}),
      buildLine('0,25', {x: 600, y: 22}),
      buildLine('1,50', {x: 600, y: 62}),
    ]);

    assert.deepEqual(
      rows.map(row => row.text),
      ['Dose  0,25', 'Kiste  1,50'],
    );
  });
});
