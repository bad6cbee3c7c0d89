import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';

const BACKGROUNDS = {
  accent: 'tint',
  warning: 'warningTint',
  success: 'input',
} as const;

interface BadgeProps {
  title: string;
  color: keyof typeof BACKGROUNDS;
}

export function Badge({title, color}: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors[BACKGROUNDS[color]]}]}>
      <AppText variant="badge" color={color}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
