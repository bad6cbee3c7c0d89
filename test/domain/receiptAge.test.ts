import {getReceiptAge, mayNeedManualEntry} from '../../src/domain/receiptAge';

const NOW = new Date('2027-01-08T00:30:00');

it.each([
  ['2027-01-08T00:33:00', {kind: 'today'}],
  ['2027-01-07T23:59:00', {kind: 'yesterday'}],
  ['2027-01-02T18:00:00', {kind: 'days', count: 6}],
  ['2026-12-19T12:00:00', {kind: 'weeks', count: 2}],
  ['2026-10-01T12:00:00', {kind: 'months', count: 3}],
  ['2026-01-08T12:00:00', {kind: 'months', count: 12}],
  ['2026-01-07T12:00:00', {kind: 'old'}],
])('classifies %s as %j', (issuedAt, expectedAge) => {
  expect(getReceiptAge(issuedAt, NOW)).toEqual(expectedAge);
});

it('counts the 23-hour day of a clock change as a whole day', () => {
  expect(
    getReceiptAge('2027-03-28T00:30:00', new Date('2027-03-29T00:10:00')),
  ).toEqual({kind: 'yesterday'});
});

it.each([
  ['2026-12-10T12:00:00', false],
  ['2026-12-09T12:00:00', true],
])('for %s, mayNeedManualEntry is %s', (issuedAt, expected) => {
  expect(mayNeedManualEntry(issuedAt, NOW)).toBe(expected);
});
