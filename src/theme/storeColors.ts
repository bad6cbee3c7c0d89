import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const STORE_COLOR_PRESETS = {
  red: '#D32F2F',
  deepOrange: '#E64A19',
  orange: '#F57C00',
  yellow: '#FBC02D',
  lightGreen: '#7CB342',
  green: '#2E7D32',
  teal: '#00897B',
  lightBlue: '#039BE5',
  blue: '#1565C0',
  indigo: '#5C6BC0',
  purple: '#8E24AA',
  blueGrey: '#546E7A',
};

export const NO_STORE_COLOR = '#757575';

/** Returns black or white, whichever has more contrast on `backgroundHex`. */
export function getContrastingColor(backgroundHex: string): string {
  const background = colord(backgroundHex);
  return background.contrast('#ffffff') >= background.contrast('#000000')
    ? '#ffffff'
    : '#000000';
}
