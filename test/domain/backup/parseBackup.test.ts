import {JPEG_BASE64} from '../../fakes/fakePhotoFiles';
import {readFixture} from '../../fixtures/readFixture';
import {buildReceipt, buildStore, NOW} from '../../support/builders';
import {
  buildBackup,
  buildBackupText,
  buildPendingPhoto,
  parseBackupText,
} from './backupBuilders';

describe('a file that was reformatted', () => {
  const original = readFixture('export.v1.json');
  const reverseKeys = (key, value) =>
    value?.constructor === Object && key !== 'photos'
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const escapeCodeUnit = unit =>
    `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

  it.each([
    ['a byte order mark', `\uFEFF${original}`],
    ['CRLF line endings', original.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(JSON.parse(original), reverseKeys)],
    ['escaped Unicode', original.replace(/[\u0080-\uffff]/g, escapeCodeUnit)],
    ['escaped slashes', original.replaceAll('/', '\\/')],
    ['tabs', JSON.stringify(JSON.parse(original), null, '\t')],
  ])('reads the same with %s', (_change, text) => {
    expect(text).not.toBe(original);
    expect(parseBackupText(text)).toEqual(parseBackupText(original));
  });
});

it.each([
  ['an empty file', '', 'invalidJson'],
  ['a truncated file', buildBackupText().slice(0, -5), 'invalidJson'],
  ['a CSV file', 'id;amount\n1;3,25', 'invalidJson'],
  ['a JSON array', '[]', 'unknownFormat'],
  ['JSON null', 'null', 'unknownFormat'],
  ["another app's export", buildBackupText({app: 'other'}), 'unknownFormat'],
  [
    'a file without a version',
    buildBackupText({version: undefined}),
    'unknownFormat',
  ],
  [
    'a newer version',
    buildBackupText({version: 2, receipts: {}}),
    'newerVersion',
  ],
])('refuses %s', (_file, text, code) => {
  expect(() => parseBackupText(text)).toThrow(expect.objectContaining({code}));
});

it.each([
  ['receipts', undefined],
  ['stores', {}],
  ['photos', []],
])('names the section %s if it is %j', (section, value) => {
  expect(() => buildBackup({[section]: value})).toThrow(
    expect.objectContaining({code: 'invalidSection', section}),
  );
});

it('reads missing nullable fields as null and a missing hasLeadingFnc1 as false', () => {
  const receipt = buildReceipt();
  const requiredFields = Object.entries(receipt).filter(([, value]) => value);

  const backup = buildBackup({receipts: [Object.fromEntries(requiredFields)]});

  expect(backup.receipts).toEqual([receipt]);
});

it.each([
  '2027-01-08T16:42:00Z',
  '2027-01-08T16:42:00.000000Z',
  '2027-01-08T17:42:00+01:00',
  '2027-01-08T17:42:00',
])('converts %s to UTC with milliseconds', timestamp => {
  const {receipts} = buildBackup({
    receipts: [buildReceipt({redeemedAt: timestamp})],
  });

  expect(receipts).toMatchObject([
    {issuedAt: NOW, redeemedAt: NOW, createdAt: NOW, updatedAt: NOW},
  ]);
});

it('clears the format of a receipt without a code', () => {
  const receipt = buildReceipt({codeFormat: 'code128', hasLeadingFnc1: true});

  expect(buildBackup({receipts: [receipt]}).receipts).toMatchObject([
    {code: null, codeFormat: null, hasLeadingFnc1: false},
  ]);
});

it('keeps a code that cannot be drawn', () => {
  const receipt = buildReceipt({code: '4012345678902', codeFormat: 'ean13'});

  expect(buildBackup({receipts: [receipt]}).receipts).toEqual([receipt]);
});

it.each([
  [{amountCents: -5}, 'invalidField', 'amountCents'],
  [{amountCents: 3.25}, 'invalidField', 'amountCents'],
  [{id: undefined}, 'missingField', 'id'],
  [{issuedAt: '01/02/2024'}, 'invalidField', 'issuedAt'],
  [{issuedAt: '2027-02-30T10:00:00Z'}, 'invalidField', 'issuedAt'],
  [{issuedAt: '9999-12-31T23:30:00-01:00'}, 'invalidField', 'issuedAt'],
  [{code: '123', codeFormat: null}, 'missingField', 'codeFormat'],
  [{status: 'redeemed'}, 'missingField', 'redeemedAt'],
  [{status: 'open', redeemedAt: NOW}, 'conflictingField', 'redeemedAt'],
])('skips and reports a receipt with %j', (overrides, cause, field) => {
  const validReceipt = buildReceipt();

  const backup = buildBackup({
    receipts: [validReceipt, buildReceipt(overrides)],
  });

  expect(backup).toMatchObject({
    receipts: [validReceipt],
    skippedEntries: [{section: 'receipts', index: 1, cause, field}],
  });
});

it.each([
  ['receipts', [null], {cause: 'invalidEntry'}],
  [
    'stores',
    [buildStore({colorHex: 'red'})],
    {field: 'colorHex', value: '"red"'},
  ],
  ['stores', [buildStore({lat: 50})], {cause: 'missingField', field: 'lng'}],
  ['pendingPhotos', [buildPendingPhoto()], {cause: 'invalidEntry'}],
  ['photos', {'a.jpg': btoa('not a JPEG')}, {cause: 'invalidEntry'}],
  ['photos', {'a.jpg': `${JPEG_BASE64}!`}, {cause: 'invalidEntry'}],
  ['reminderSettings', {weekdays: [0]}, {field: 'weekdays', value: '[0]'}],
  ['appSettings', {country: 'CH'}, {field: 'country', value: '"CH"'}],
])('reports an invalid entry of %s (%#)', (section, content, expected) => {
  expect(buildBackup({[section]: content}).skippedEntries).toMatchObject([
    {section, index: 0, ...expected},
  ]);
});

it('shortens a long value in a report', () => {
  const backup = buildBackup({
    receipts: [buildReceipt({note: 'x'.repeat(501)})],
  });

  expect(backup.skippedEntries[0].value).toBe(`"${'x'.repeat(39)}…`);
});

it('keeps the latest of the receipts that share an id, and reports the others', () => {
  const receipts = ['2027-01-02', '2027-01-03', '2027-01-01'].map(date =>
    buildReceipt({id: 'same', updatedAt: `${date}T00:00:00.000Z`}),
  );

  expect(buildBackup({receipts})).toMatchObject({
    receipts: [receipts[1]],
    skippedEntries: [
      {index: 0, cause: 'duplicateId'},
      {index: 2, cause: 'duplicateId'},
    ],
  });
});

it('accepts a photo of several megabytes', () => {
  const base64 = JPEG_BASE64 + 'A'.repeat(8_000_000);

  expect(buildBackup({photos: {'a.jpg': base64}}).photos.size).toBe(1);
});

it('ignores the settings that belong to a device', () => {
  const {reminderSettings, appSettings} = buildBackup({
    reminderSettings: {scheduledIds: ['reminder-1']},
    appSettings: {lastBrightness: 0.1},
  });

  expect({...reminderSettings, ...appSettings}).toEqual({});
});

it('sorts the weekdays and drops repeated ones', () => {
  const backup = buildBackup({reminderSettings: {weekdays: [5, 1, 5]}});

  expect(backup.reminderSettings.weekdays).toEqual([1, 5]);
});
