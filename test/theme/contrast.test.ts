import {colord} from 'colord';
import fc from 'fast-check';

import {COLORS} from '../../src/theme/colors';
import {
  getContrastingColor,
  NO_STORE_COLOR,
  STORE_COLOR_PRESETS,
} from '../../src/theme/storeColors';

const MIN_CONTRAST = 4.5;
const SURFACES = ['page', 'card', 'input'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'tint'],
  secondaryText: [...SURFACES, 'tint', 'divider'],
  accent: [...SURFACES, 'tint'],
  success: SURFACES,
  warning: [...SURFACES, 'warningTint'],
  error: SURFACES,
  onFill: ['primary', 'balanceCard', 'successFill', 'errorFill', 'neutralFill'],
  balanceCard: ['onFill'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([text, backgrounds]) => backgrounds.map(background => [text, background]),
);

function getStoreTextContrast(colorHex) {
  return colord(getContrastingColor(colorHex)).contrast(colorHex);
}

describe.each(['light', 'dark'])('the %s scheme', scheme => {
  it.each(TOKEN_PAIRS)('has readable %s text on %s', (text, background) => {
    expect(
      colord(COLORS[scheme][text]).contrast(COLORS[scheme][background]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each([...Object.values(STORE_COLOR_PRESETS), NO_STORE_COLOR])(
  'has readable text on the store color %s',
  colorHex => {
    expect(getStoreTextContrast(colorHex)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

it('has readable text on any custom store color', () => {
  fc.assert(
    fc.property(
      fc.record({r: fc.nat(255), g: fc.nat(255), b: fc.nat(255)}),
      rgb => {
        expect(
          getStoreTextContrast(colord(rgb).toHex()),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
