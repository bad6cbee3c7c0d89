import assert from 'node:assert/strict';
import {it} from 'node:test';
import {parseAmount} from '../../src/recognition/fields/parseAmount';
import {parseItems} from '../../src/recognition/fields/parseItems';
import {buildRows, type RowInput} from './support/textRows';

function readAmount(...inputs: RowInput[]) {
  const rows = buildRows(inputs);
  return parseAmount(rows, parseItems(rows));
}

const buildBanner = (text: string) => ({text, height: 100});

const TOTALS: [string, RowInput[], number][] = [
  ['a labelled total', ['Gesamt  EUR 6,75'], 675],
  ['a total that includes tax', ['Summe inkl. 19% MwSt  3,25'], 325],
  ['a total below its label', ['Total:', '14.00 EUR'], 1400],
  ['a total that is split at the comma', ['Summe  7 ,45'], 745],
  ['a total that is printed as a credit', ['Summe  -3,25'], 325],
  ['an unlabelled banner', ['Pfandbon', buildBanner('8.30'), 'Bon 864'], 830],
  [
    'the total after subtotals',
    ['Summe:  7,00', 'Summe:  4,95', 'Summe:  11,95'],
    1195,
  ],
  [
    'the total instead of the cash tendered',
    ['Zu zahlen  24,23', 'Betrag gegeben  40,00'],
    2423,
  ],
];
for (const [description, rows, expectedCents] of TOTALS) {
  it(`reads ${description}`, () => {
    assert.equal(readAmount(...rows)?.cents, expectedCents);
  });
}

const NON_TOTALS: [string, RowInput[]][] = [
  ['a total of zero', ['Summe  0,00']],
  ['a date beside a label', ['Guthaben vom 12.03.2026']],
  ['a price tag', ['Angebot', buildBanner('0,99'), 'Cola']],
  ['item lines without a total', ['Pfandbon', '4 x Dose 0,25  1,00']],
  [
    'a subtotal above an unreadable total',
    ['28x Einweg a 0,25  7,00', 'Summe:  7,00', 'Summe:  1195'],
  ],
  ['a total below the sum of the items', ['46x Einweg  11,50', 'Summe  1,50']],
  [
    'the first price under a column heading',
    ['Betrag', '12,00', '1,95', '13,95'],
  ],
  ['a total with a detached digit', ['Summe  1 1,95']],
  [
    'a total with an uncertain digit',
    [{text: 'Summe  8,25', digitConfidence: 0.6}],
  ],
  ['a euro sign read as 6, given prices', ['13x Einweg  3,25', 'Summe  63,25']],
  ['a euro sign read as 6, given counts', ['Flaschen  13', 'Summe  63,25']],
];
for (const [description, rows] of NON_TOTALS) {
  it(`returns null for ${description}`, () => {
    assert.equal(readAmount(...rows), null);
  });
}

it('confirms an uncertain total that the items add up to', () => {
  const amount = readAmount('33 x Dose 0,25', {
    text: 'Summe  8,25',
    digitConfidence: 0.6,
  });

  assert.deepEqual(amount, {cents: 825, isConfirmed: true});
});

it('confirms a total that is printed twice', () => {
  assert.equal(
    readAmount('zu zahlen  15,69', 'Kreditkarte  15,69')?.isConfirmed,
    true,
  );
});

it('leaves a single total unconfirmed', () => {
  assert.equal(readAmount('Summe  8,25')?.isConfirmed, false);
});
