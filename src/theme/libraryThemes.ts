import {DefaultTheme, type Theme} from '@react-navigation/native';
import {createTheme, type CreateThemeOptions} from '@rneui/themed';

import {COLORS, type ColorScheme} from './colors';
import {CARD_MARGIN, CARD_PADDING, CARD_RADIUS} from './metrics';
import {FONTS} from './typography';

export function createElementsTheme(scheme: ColorScheme): CreateThemeOptions {
  const colors = COLORS[scheme];
  const palette = {
    primary: colors.primary,
    background: colors.card,
    white: colors.card,
    black: colors.text,
    grey3: colors.secondaryText,
    divider: colors.divider,
    disabled: colors.divider,
    error: colors.error,
  };
  return createTheme({
    mode: scheme,
    lightColors: palette,
    darkColors: palette,
    components: {
      Card: {
        containerStyle: {
          margin: CARD_MARGIN,
          marginBottom: 0,
          padding: CARD_PADDING,
          borderRadius: CARD_RADIUS,
          borderWidth: 0,
          elevation: 0,
          shadowOpacity: 0,
          overflow: 'hidden',
        },
      },
      Divider: {color: colors.divider, width: 1},
      Overlay: {
        backdropStyle: {backgroundColor: colors.scrim},
        overlayStyle: {backgroundColor: colors.card},
      },
    },
  });
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
    },
    fonts: {
      regular: {fontFamily: FONTS.regular, fontWeight: 'normal'},
      medium: {fontFamily: FONTS.medium, fontWeight: 'normal'},
      bold: {fontFamily: FONTS.semiBold, fontWeight: 'normal'},
      heavy: {fontFamily: FONTS.bold, fontWeight: 'normal'},
    },
  };
}
