import {parseScannerRead} from '../../src/domain/scannedCodes';

it.each([']C19812345678', '\u001d9812345678'])(
  'turns the prefix of %j into hasLeadingFnc1',
  rawValue => {
    expect(parseScannerRead({format: 'code128', rawValue})).toEqual({
      code: '9812345678',
      codeFormat: 'code128',
      hasLeadingFnc1: true,
    });
  },
);

it('keeps a group separator inside the code', () => {
  expect(
    parseScannerRead({format: 'code128', rawValue: ']C110AB\u001d21CD'}).code,
  ).toBe('10AB\u001d21CD');
});

it('keeps "]C1" at the start of a QR code', () => {
  expect(parseScannerRead({format: 'qr', rawValue: ']C1AB'}).code).toBe(
    ']C1AB',
  );
});

it('stores a UPC-A as the EAN-13 with a leading 0', () => {
  expect(
    parseScannerRead({format: 'upcA', rawValue: '012345678905'}),
  ).toMatchObject({code: '0012345678905', codeFormat: 'ean13'});
});

it.each([
  ['is not UTF-8', null],
  ['is empty', ''],
  ['is too long', 'A'.repeat(1001)],
])('returns null for a payload that %s', (_description, rawValue) => {
  expect(parseScannerRead({format: 'qr', rawValue})).toBeNull();
});
