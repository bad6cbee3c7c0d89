import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {TOUCH_TARGET} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
