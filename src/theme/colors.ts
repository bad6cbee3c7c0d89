export type ColorScheme = 'light' | 'dark';

const lightColors = {
  page: '#f5f5f5',
  card: '#ffffff',
  input: '#f5f5f5',
  text: '#222222',
  secondaryText: '#666666',
  divider: '#e8e8e8',
  primary: '#1976d2',
  balanceCard: '#1976d2',
  accent: '#1565c0',
  tint: '#e3f2fd',
  success: '#2e7d32',
  warning: '#a85400',
  warningTint: '#fff3e0',
  error: '#c62828',
  successFill: '#2e7d32',
  errorFill: '#c62828',
  neutralFill: '#3a3a3a',
  /** Text and icons on `primary`, `balanceCard` and the fills. */
  onFill: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.6)',
  cameraBackground: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  page: '#121212',
  card: '#1e1e1e',
  input: '#2c2c2c',
  text: '#e8e8e8',
  secondaryText: '#a0a0a0',
  divider: '#303030',
  balanceCard: '#1259a3',
  accent: '#64b5f6',
  tint: '#16324a',
  success: '#81c784',
  warning: '#ffb74d',
  warningTint: '#3d2a10',
  error: '#ef9a9a',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};
