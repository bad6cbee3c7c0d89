import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {INPUT_RADIUS, TOUCH_TARGET} from '../theme/metrics';
import type {TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface PickerButtonProps {
  label: string;
  value: string;
  icon: IconName;
  onPress(): void;
  textVariant?: TextVariant;
  trailingIcon?: IconName;
}

/** Looks like an input, and opens a picker for `value`. */
export function PickerButton({
  label,
  value,
  icon,
  onPress,
  textVariant,
  trailingIcon,
}: PickerButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors.input}]}>
      <Icon name={icon} size={20} />
      <AppText variant={textVariant} style={styles.value}>
        {value}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    borderRadius: INPUT_RADIUS,
    padding: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  value: {flexGrow: 1, flexShrink: 1},
});
