import fc from 'fast-check';

import {computeCodeLayout} from '../../src/domain/codeLayout';
import {encodeSymbol, getTotalModules} from '../../src/domain/codeSymbol';

const DEFAULT_OPTIONS = {
  bounds: {width: 320, height: 480},
  pixelRatio: 2,
  isRotationRequested: null,
  isSmaller: false,
};

const symbolArbitrary = fc.record({
  kind: fc.constantFrom('linear', 'qr', 'aztec'),
  moduleCount: fc.integer({min: 15, max: 250}),
});
const optionsArbitrary = fc.record({
  bounds: fc.record({
    width: fc.integer({min: 280, max: 900}),
    height: fc.integer({min: 280, max: 900}),
  }),
  pixelRatio: fc.constantFrom(1, 1.5, 2, 2.625, 2.75, 3, 3.5),
  isRotationRequested: fc.option(fc.boolean()),
  isSmaller: fc.boolean(),
});

function layOutCode(codeFormat, code, options) {
  return computeCodeLayout(encodeSymbol({code, codeFormat}), {
    ...DEFAULT_OPTIONS,
    ...options,
  });
}

it('makes every module a whole number of physical pixels', () => {
  fc.assert(
    fc.property(symbolArbitrary, optionsArbitrary, (symbol, options) => {
      const {width, height, isRotated} = computeCodeLayout(symbol, options);
      const modulePixels =
        ((isRotated ? height : width) * options.pixelRatio) /
        getTotalModules(symbol);

      expect(modulePixels).toBeCloseTo(Math.round(modulePixels), 9);
    }),
    {seed: 1},
  );
});

it('stays within the bounds', () => {
  fc.assert(
    fc.property(symbolArbitrary, optionsArbitrary, (symbol, options) => {
      const {width, height} = computeCodeLayout(symbol, options);

      expect(width).toBeLessThanOrEqual(options.bounds.width);
      expect(height).toBeLessThanOrEqual(options.bounds.height);
    }),
    {seed: 1},
  );
});

it('caps an EAN-8 at 4 dp a module, with 11 modules of quiet zone on each side', () => {
  expect(
    layOutCode('ean8', '12345670', {bounds: {width: 800, height: 600}}).width,
  ).toBe((67 + 22) * 4);
});

it('gives a QR code 4 modules of quiet zone on each side', () => {
  expect(layOutCode('qr', 'BON-0042').width).toBe((21 + 8) * 11);
});

it('stays upright at 1.5 dp a module', () => {
  expect(layOutCode('code128', '12'.repeat(12))).toMatchObject({
    isRotated: false,
    width: 189 * 1.5,
  });
});

it.each([32, 48])('rotates a Code 128 of %i digits at 320 dp', digitCount => {
  expect(layOutCode('code128', '1'.repeat(digitCount)).isRotated).toBe(true);
});

it('stays upright when rotating would not enlarge the modules', () => {
  expect(
    layOutCode('code128', '1'.repeat(32), {bounds: {width: 320, height: 330}})
      .isRotated,
  ).toBe(false);
});

it('overrides the automatic orientation on request', () => {
  expect(
    layOutCode('code128', '1'.repeat(32), {isRotationRequested: false})
      .isRotated,
  ).toBe(false);
});

it('shrinks the code on request', () => {
  expect(layOutCode('qr', 'BON-0042', {isSmaller: true}).width).toBeLessThan(
    layOutCode('qr', 'BON-0042').width,
  );
});

it('returns null when one pixel a module does not fit', () => {
  expect(layOutCode('code128', 'A'.repeat(200))).toBeNull();
});
