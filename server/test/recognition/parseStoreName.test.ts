import assert from 'node:assert/strict';
import {it} from 'node:test';
import {CHAINS} from '@bonparat/contract';
import {parseStoreName} from '../../src/recognition/fields/parseStoreName';
import {buildRows, type RowInput} from './support/textRows';

const CASES: [string, RowInput[], string | null][] = [
  [
    'finds a chain below the title',
    ['LEERGUTBON', 'PENNY-Markt GmbH'],
    'PENNY',
  ],
  ['finds a chain that is joined to its legal form', ['HOFERKG'], 'HOFER'],
  ['finds a chain in spaced letters', ['A L D I'], 'ALDI'],
  ['finds a chain without its umlaut', ['ALDI SUD'], 'ALDI SÜD'],
  ['tolerates one wrong letter in a long name', ['Kautland'], 'Kaufland'],
  [
    'returns the header of an unknown store',
    ['Herzlich willkommen', 'CornerMarket GmbH'],
    'Corner Market',
  ],
  [
    'ignores a chain inside a longer word',
    ['Dorfladen', 'Sparkassenplatz 3'],
    'Dorfladen',
  ],
  [
    'ignores a street that is named like a chain',
    ['Dorfladen', 'Hofer StraBe 5'],
    'Dorfladen',
  ],
  [
    'ignores Netto in a tax table',
    ['Dorfladen', 'MwSt  Netto  Brutto'],
    'Dorfladen',
  ],
  [
    'returns null when the header starts with the address',
    ['Pfandbon', 'Hauptstr. 12', 'Aachen'],
    null,
  ],
  [
    'returns null for an unreadable logo',
    [{text: 'uidM', confidence: 0.6}],
    null,
  ],
];

for (const [behavior, rows, expected] of CASES) {
  it(behavior, () => {
    assert.equal(parseStoreName(buildRows(rows)), expected);
  });
}

it('finds every chain by its own name', () => {
  const names = CHAINS.map(chain => chain.name);

  assert.deepEqual(
    names.map(name => parseStoreName(buildRows([name.toUpperCase()]))),
    names,
  );
});
