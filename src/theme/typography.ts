import type {TextStyle} from 'react-native';

// One family per weight, because Android does not resolve `fontWeight` for asset fonts.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_STYLES = {
  caption: {fontFamily: FONTS.regular, fontSize: 12},
  badge: {fontFamily: FONTS.semiBold, fontSize: 12},
  detail: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONTS.semiBold, fontSize: 13},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  bodyMedium: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  title: {fontFamily: FONTS.semiBold, fontSize: 16},
  heading: {fontFamily: FONTS.semiBold, fontSize: 18},
  screenTitle: {fontFamily: FONTS.bold, fontSize: 22},
  amount: {fontFamily: FONTS.bold, fontSize: 16, fontVariant: ['tabular-nums']},
  largeAmount: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    fontVariant: ['tabular-nums'],
  },
  balance: {
    fontFamily: FONTS.bold,
    fontSize: 42,
    fontVariant: ['tabular-nums'],
    letterSpacing: -1,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Caps the font scale of text that is large already or sits in a bar of the navigator. */
export const LIMITED_FONT_SCALE = 1.3;
