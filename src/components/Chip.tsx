import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {TOUCH_TARGET} from '../theme/metrics';
import {AppText} from './AppText';
import {ColorDot} from './ColorDot';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 36;
const VERTICAL_SLOP = (TOUCH_TARGET - CHIP_HEIGHT) / 2;

const CHIP_COLORS = {
  onCard: {background: 'input', content: 'text'},
  onPage: {background: 'card', content: 'text'},
  action: {background: 'tint', content: 'accent'},
  onFill: {background: 'onFill', content: 'balanceCard'},
  onCamera: {background: 'neutralFill', content: 'onFill'},
  selected: {background: 'primary', content: 'onFill'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

interface ChipProps {
  title: string;
  onPress(): void;
  variant?: Exclude<keyof typeof CHIP_COLORS, 'selected'>;
  /** A `radio` or `checkbox` reports `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** The accessible name, where `title` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  /** Shown unless there is an `icon`. */
  dotColorHex?: string;
}

export function Chip({
  title,
  onPress,
  variant = 'onCard',
  role = 'button',
  isSelected,
  label = title,
  icon,
  dotColorHex,
}: ChipProps): ReactNode {
  const colors = useColors();
  const {background, content} = CHIP_COLORS[isSelected ? 'selected' : variant];

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={{top: VERTICAL_SLOP, bottom: VERTICAL_SLOP}}
      onPress={() => onPress()}
      style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} color={content} size={18} />}
      {!icon && dotColorHex !== undefined && (
        <ColorDot colorHex={dotColorHex} />
      )}
      <AppText
        variant={content === 'text' ? 'bodyMedium' : 'bodyStrong'}
        color={content}
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    borderRadius: CHIP_HEIGHT / 2,
    paddingHorizontal: 13,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: {flexShrink: 1},
});
