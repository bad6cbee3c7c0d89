import {
  createTypedCode,
  findCodeError,
  findDuplicateReceipt,
  formatCodeText,
  parseEmbeddedAmountCents,
} from '../../src/domain/codes';
import {buildReceipt, NOW} from '../support/builders';

describe('parseEmbeddedAmountCents', () => {
  it('reads the five digits before the check digit of an EAN-13 with prefix 20', () => {
    expect(
      parseEmbeddedAmountCents({code: '2012345003255', codeFormat: 'ean13'}),
    ).toBe(325);
  });

  it.each([
    ['ean13', '2012345000001'],
    ['ean13', '9801234353327'],
    ['ean13', '4012345678901'],
    ['code128', '2012345003255'],
  ])('suggests nothing for %s %s', (codeFormat, code) => {
    expect(parseEmbeddedAmountCents({code, codeFormat})).toBeNull();
  });
});

describe('findCodeError', () => {
  it.each([
    ['ean13', '4012345678901', null],
    ['ean13', '4012345678902', 'codeCheckDigit'],
    ['ean13', '401234567890', 'codeEan13Length'],
    ['ean13', '40123456789O1', 'codeNotNumeric'],
    ['ean8', '12345670', null],
    ['ean8', '1234567', 'codeEan8Length'],
    ['itf', '123456', null],
    ['itf', '1234567', 'codeOddLength'],
    ['code128', 'Grün', null],
    ['code128', '3€', 'codeUnsupportedCharacter'],
    ['qr', '3€', null],
  ])('for %s %s returns %s', (codeFormat, code, expectedError) => {
    expect(findCodeError({code, codeFormat})).toBe(expectedError);
  });

  it('rejects more than 1,000 characters', () => {
    expect(findCodeError({code: 'A'.repeat(1001), codeFormat: 'qr'})).toBe(
      'codeTooLong',
    );
  });
});

describe('createTypedCode', () => {
  const scannedCode = {
    code: '12 34',
    codeFormat: 'code128',
    hasLeadingFnc1: true,
  };

  it('drops the spaces of a numeric code', () => {
    expect(createTypedCode(' 7044 1829\u00a00517 ', 'code128', null).code).toBe(
      '704418290517',
    );
  });

  it('keeps the inner spaces of a text code', () => {
    expect(createTypedCode(' BON 42 ', 'qr', null).code).toBe('BON 42');
  });

  it('returns null for blank text', () => {
    expect(createTypedCode('  ', 'code128', null)).toBeNull();
  });

  it('leaves a scanned code exactly as it was', () => {
    expect(createTypedCode('12 34', 'code128', scannedCode)).toEqual(
      scannedCode,
    );
  });

  it('drops the leading FNC1 when the format is no longer Code 128', () => {
    expect(createTypedCode('12 34', 'qr', scannedCode).hasLeadingFnc1).toBe(
      false,
    );
  });
});

describe('formatCodeText', () => {
  it('groups digits in fours', () => {
    expect(formatCodeText('7044182905')).toBe('7044 1829 05');
  });

  it('leaves a text code ungrouped', () => {
    expect(formatCodeText('PB|89798293')).toBe('PB|89798293');
  });
});

describe('findDuplicateReceipt', () => {
  it('prefers an open receipt to a redeemed one', () => {
    const openReceipt = buildReceipt({code: '42'});
    const redeemedReceipt = buildReceipt({code: '42', redeemedAt: NOW});

    expect(findDuplicateReceipt([openReceipt, redeemedReceipt], '42')).toBe(
      openReceipt,
    );
  });
});
