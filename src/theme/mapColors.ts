import type {ColorScheme} from './colors';

/** The colors of the schematic map that no other view uses. */
export const MAP_COLORS: Record<
  ColorScheme,
  {background: string; ring: string}
> = {
  light: {background: '#e9eee5', ring: '#b9c5b1'},
  dark: {background: '#242b28', ring: '#46524c'},
};
