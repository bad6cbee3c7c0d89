import {makeColorsDistinct} from '../../../src/screens/history/sliceColors';
import {COLORS} from '../../../src/theme/colors';
import {
  NO_STORE_COLOR,
  STORE_COLOR_PRESETS,
} from '../../../src/theme/storeColors';

const PRESET_HEXES = Object.values(STORE_COLOR_PRESETS);

describe.each(['light', 'dark'])('on a %s card', scheme => {
  const cardHex = COLORS[scheme].card.toUpperCase();

  it('keeps the presets and the color of "No store"', () => {
    const colorHexes = [...PRESET_HEXES, NO_STORE_COLOR];

    expect(makeColorsDistinct(colorHexes, cardHex)).toEqual(colorHexes);
  });

  it('gives fifteen stores fifteen colors from the twelve presets', () => {
    const colorHexes = [...PRESET_HEXES, ...PRESET_HEXES.slice(0, 3)];

    expect(new Set(makeColorsDistinct(colorHexes, cardHex)).size).toBe(15);
  });

  it('gives neighbors different colors when fifteen stores share one', () => {
    const hexes = makeColorsDistinct(Array(15).fill('#D32F2F'), cardHex);

    expect(hexes.filter((hex, index) => hex === hexes[index + 1])).toEqual([]);
  });

  it('replaces the color of the card', () => {
    expect(makeColorsDistinct([cardHex], cardHex)).not.toEqual([cardHex]);
  });
});
