import assert from 'node:assert/strict';
import {it} from 'node:test';
import {parseIssuedAt} from '../../src/recognition/fields/parseIssuedAt';
import {buildRows, type RowInput} from './support/textRows';

const NOW = new Date('2027-01-08T12:00:00Z');

const CASES: [string, RowInput[], string | null][] = [
  [
    'reads a date that runs into its time',
    ['17.04.202610:19:34'],
    '2026-04-17T10:19:34',
  ],
  [
    'reads a two-digit year that runs into its time',
    ['07.04.2014:37Uhr'],
    '2020-04-07T14:37:00',
  ],
  [
    'reads a time that runs into its date',
    ['15:45:2124-JAN-2025'],
    '2025-01-24T15:45:21',
  ],
  [
    'reads a time on the next row',
    ['23.04.2025', '17:01'],
    '2025-04-23T17:01:00',
  ],
  [
    'reads an ISO date',
    ['Datum: 2024-09-04  Zeit: 13:34'],
    '2024-09-04T13:34:00',
  ],
  ['reads 0 as O in a month name', ['26-0KT-2025'], '2025-10-26'],
  ['reads 2 as Z in a month name', ['03-DE2-2025'], '2025-12-03'],
  ['reads an Austrian month name', ['5. Jänner 2026'], '2026-01-05'],
  ['skips an expiry date', ['Gultig bis 31.12.2025', '08.05.24'], '2024-05-08'],
  [
    'skips an expiry date below its label',
    ['Einlosbar bis', '31.12.2025'],
    null,
  ],
  ['skips opening hours', ['Mo-Sa 07:00 - 20:00', '03.05.2024'], '2024-05-03'],
  ['returns null for a future date', ['09.01.2027'], null],
  ['returns null for a day that does not exist', ['31.04.2026'], null],
  ['returns null for a serial number', ['383774-21208772-15401-00'], null],
  ['returns null for two unlabelled dates', ['03.05.2024', '03.05.2025'], null],
  [
    'returns null for uncertain digits',
    [{text: '03.05.2024', digitConfidence: 0.5}],
    null,
  ],
];

for (const [behavior, rows, expected] of CASES) {
  it(behavior, () => {
    assert.equal(parseIssuedAt(buildRows(rows), NOW), expected);
  });
}
