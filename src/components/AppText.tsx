import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {
  LIMITED_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'balance' ? LIMITED_FONT_SCALE : undefined
      }
      // Unlike View, React Native's Text does not map aria-live.
      accessibilityLiveRegion={
        textProps['aria-live'] === 'polite' ? 'polite' : undefined
      }
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
