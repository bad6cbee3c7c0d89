import fc from 'fast-check';

import {
  formatAmount,
  formatAmountInput,
  parseAmountCents,
} from '../../src/domain/money';

describe('parseAmountCents', () => {
  it.each([
    ['3,25', 325],
    ['3.25', 325],
    [' 3,25 € ', 325],
    ['3,25\u00a0€', 325],
    ['€3.25', 325],
    ['3,25 EUR', 325],
    ['1,15', 115],
    ['3,2', 320],
    [',5', 50],
    ['3', 300],
    ['3,', 300],
    ['3,-', 300],
    ['0.01', 1],
    ['999,99', 99999],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toEqual({
      isValid: true,
      value: expectedCents,
    });
  });

  it.each([
    ['', 'amountMissing'],
    ['0', 'amountNotPositive'],
    ['0,00', 'amountNotPositive'],
    ['-1', 'amountNotPositive'],
    ['1000', 'amountTooLarge'],
    ['1.234', 'amountTooPrecise'],
    ['1e2', 'amountNotANumber'],
    ['3 25', 'amountNotANumber'],
    ['3€25', 'amountNotANumber'],
    ['1,2,3', 'amountNotANumber'],
  ])('rejects %j with %s', (text, expectedError) => {
    expect(parseAmountCents(text)).toEqual({
      isValid: false,
      error: expectedError,
    });
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 99999}),
        fc.constantFrom('de', 'en'),
        fc.constantFrom(formatAmount, formatAmountInput),
        (amountCents, language, formatCents) => {
          expect(
            parseAmountCents(formatCents(amountCents, language)).value,
          ).toBe(amountCents);
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('formatAmount', () => {
  it.each([
    [325, 'en', '€3.25'],
    [325, 'de', '3,25\u00a0€'],
    [123456, 'de', '1.234,56\u00a0€'],
  ])('formats %i cents in %s as %s', (amountCents, language, expectedText) => {
    expect(formatAmount(amountCents, language)).toBe(expectedText);
  });
});
