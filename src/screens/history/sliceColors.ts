import {colord, extend} from 'colord';
import labPlugin from 'colord/plugins/lab';

extend([labPlugin]);

// CIEDE2000, scaled to 0-1. Any two presets differ by more, so they keep their colors.
const MIN_COLOR_DIFFERENCE = 0.06;
const LIGHTNESS_OFFSETS = [0, 0.2, -0.2, 0.32, -0.3, 0.1, -0.1];

/** Replaces each color that resembles `backgroundHex` or an earlier color with a shade of it that does not. */
export function makeColorsDistinct(
  colorHexes: string[],
  backgroundHex: string,
): string[] {
  const distinctHexes: string[] = [];
  for (const colorHex of colorHexes) {
    const usedHexes = [backgroundHex, ...distinctHexes];
    const shades = LIGHTNESS_OFFSETS.map(offset =>
      colord(colorHex).lighten(offset),
    );
    const distinctShade = shades.find(shade =>
      usedHexes.every(usedHex => shade.delta(usedHex) >= MIN_COLOR_DIFFERENCE),
    );
    // Once the shades are used up, cycling through them still keeps neighbors apart.
    const shade = distinctShade ?? shades[distinctHexes.length % shades.length];
    distinctHexes.push(shade.toHex().toUpperCase());
  }
  return distinctHexes;
}
