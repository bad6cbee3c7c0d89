import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const SIZE = 56;
const MARGIN = 18;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * MARGIN;

interface AddButtonProps {
  label: string;
  onPress(): void;
}

/** The floating "+" of a tab. */
export function AddButton({label, onPress}: AddButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors.primary}]}>
      <Icon name="add" color="onFill" size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  },
});
