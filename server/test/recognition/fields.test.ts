import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getConfidence} from '../../src/recognition/fields/getConfidence';
import {mergeFields} from '../../src/recognition/fields/mergeFields';
import {parseFields} from '../../src/recognition/fields/parseFields';
import {buildRows} from './support/textRows';

function parseTexts(...texts: string[]) {
  return parseFields(buildRows(texts), new Date('2027-01-08'));
}

describe('parseFields', () => {
  it('returns null for text that is no receipt', () => {
    assert.equal(
      parseTexts('REWE', 'Total frisch', 'Cola 0,99', 'ab 12.03.2026'),
      null,
    );
  });

  it('keeps the other fields when the total is unreadable', () => {
    assert.deepEqual(parseTexts('REWE', 'Leergutbon', '12.03.2026'), {
      amount: null,
      issuedAt: '2026-03-12',
      storeName: 'REWE',
      itemCount: null,
    });
  });
});

describe('mergeFields', () => {
  it('fills a field from the other reading', () => {
    const fields = mergeFields(
      parseTexts('Summe 1,00'),
      parseTexts('Pfandbon', '12.03.2026'),
    );

    assert.deepEqual(
      [fields?.amount?.cents, fields?.issuedAt],
      [100, '2026-03-12'],
    );
  });

  it('drops amounts that conflict', () => {
    assert.equal(
      mergeFields(parseTexts('Summe 1,00'), parseTexts('Summe 7,00'))?.amount,
      null,
    );
  });

  it('prefers a confirmed amount', () => {
    const fields = mergeFields(
      parseTexts('4x Dose  1,00', 'Summe 1,00'),
      parseTexts('Summe 7,00'),
    );

    assert.equal(fields?.amount?.cents, 100);
  });

  it('keeps only the date when the times conflict', () => {
    const fields = mergeFields(
      parseTexts('Pfandbon', '12.03.2026 9:25'),
      parseTexts('Pfandbon', '12.03.2026 19:25'),
    );

    assert.equal(fields?.issuedAt, '2026-03-12');
  });
});

describe('getConfidence', () => {
  it('is 1 when every field is present and the items add up', () => {
    assert.equal(
      getConfidence(
        parseTexts('REWE', '4x Dose  1,00', 'Summe 1,00', '12.03.2026'),
        true,
      ),
      1,
    );
  });

  it('drops when the items do not add up', () => {
    assert.equal(
      getConfidence(
        parseTexts('REWE', '4x Dose  1,00', 'Summe 1,50', '12.03.2026'),
        true,
      ),
      0.65,
    );
  });
});
