import assert from 'node:assert/strict';
import {it} from 'node:test';
import {parseItemCount} from '../../src/recognition/fields/parseItemCount';
import {parseItems} from '../../src/recognition/fields/parseItems';
import {buildRows} from './support/textRows';

const CASES: [string, string[], number, number | null][] = [
  [
    'adds up the item lines',
    ['39x Einweg  9.75', '13x Flasche  2.60'],
    1235,
    52,
  ],
  [
    'leaves out crates',
    ['16 Flasc.. a 0.08  1.28', '2 Kiste a 1.50  3.00'],
    428,
    16,
  ],
  [
    'identifies a crate by its price',
    ['4 x Dose 0,25  1,00', '1 x Leergebinde 3,00  3,00'],
    400,
    4,
  ],
  [
    'takes the name from the row above',
    ['Dosen', '4 x 0,25  1,00', 'Kasten', '1 x 1,50  1,50'],
    250,
    4,
  ],
  ['reads a count column', ['EW Pfand  45  11,25'], 1125, 45],
  ['reads counts without prices', ['Flaschen  13', 'Kisten  1'], 475, 13],
  [
    'accepts a line with a count of zero',
    ['5 x Einweg 0,25  1,25', '0 x Dose 0,25  0,00'],
    125,
    5,
  ],
  ['ignores a volume whose l was read as 1', ['Glas 0,51  15  3,00'], 300, 15],
  [
    'ignores a street that contains an item name',
    ['Glasergasse 9', 'Flaschen  13'],
    325,
    13,
  ],
  ['corrects a count from its line total', ['1 x Dose 0,25  2,75'], 275, 11],
  [
    'tolerates a line total that is one row off',
    ['Mehrweg  1.28', '16 Flasc.. a 0.08'],
    128,
    16,
  ],
  ['falls back to a summary line', ['Anzahl Gebinde: 12'], 300, 12],
  [
    'returns null when an item line is missing',
    ['4 x Dose 0,25  1,00'],
    350,
    null,
  ],
  [
    'returns null when the count cannot explain the amount',
    ['Flaschen  3'],
    830,
    null,
  ],
  [
    'returns null when a name has no count',
    ['Flaschen  30', 'Dosen'],
    830,
    null,
  ],
  ['returns null when a count has no name', ['Flaschen  30', '6'], 830, null],
  ['returns null without item lines', ['Pfandbon'], 100, null],
];

for (const [behavior, texts, amountCents, expectedCount] of CASES) {
  it(behavior, () => {
    const rows = buildRows(texts);

    assert.equal(
      parseItemCount(rows, parseItems(rows), amountCents),
      expectedCount,
    );
  });
}
