import {
  findStoresByName,
  getRecognizedValues,
} from '../../src/domain/recognizedValues';
import {buildRecognitionResult} from '../fakes/fakeRecognition';
import {buildStore, NOW} from '../support/builders';

function convertResult(overrides) {
  return getRecognizedValues(
    buildRecognitionResult(overrides),
    [],
    'de',
    new Date(NOW),
  );
}

it.each([
  ['2024-05-03', '2024-05-02T22:00:00.000Z'],
  ['2024-05-03T14:10:00', '2024-05-03T12:10:00.000Z'],
])('reads %s as local time', (issuedAt, expectedTimestamp) => {
  expect(convertResult({issuedAt}).issuedAt).toBe(expectedTimestamp);
});

it.each([
  ['amount', {amountCents: 0}],
  ['amount', {amountCents: -125}],
  ['amount', {amountCents: 100000}],
  ['issuedAt', {issuedAt: '2030-01-01'}],
  ['itemCount', {itemCount: 10000}],
  ['receiptCode', {code: '4012345678902', codeFormat: 'ean13'}],
  ['receiptCode', {code: '4012345678901', codeFormat: null}],
])('leaves out the %s of %j', (fieldName, overrides) => {
  expect(convertResult(overrides)).not.toHaveProperty(fieldName);
});

it.each([
  ['REWE', 'Rewe City', 1],
  ['ALDI SÜD', 'Aldi', 1],
  ['ALDI SUED', 'Aldi Süd', 1],
  ['ALDI SÜD', 'Aldi Nord', 0],
  ['SPAR', 'INTERSPAR', 0],
  ['', '🛒', 0],
])(
  'matches %j against the store %j %i times',
  (recognizedName, name, expectedCount) => {
    expect(findStoresByName([buildStore({name})], recognizedName)).toHaveLength(
      expectedCount,
    );
  },
);
