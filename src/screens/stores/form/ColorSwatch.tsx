import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from '../../../components/Touchable';
import {getContrastingColor} from '../../../theme/storeColors';

export const SWATCH_SIZE = 50;

interface ColorSwatchProps {
  label: string;
  colorHex: string;
  isSelected: boolean;
  onPress(): void;
}

export function ColorSwatch({
  label,
  colorHex,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && {borderColor: colorHex}]}>
      <View style={[styles.fill, {backgroundColor: colorHex}]}>
        {isSelected && (
          <MaterialIcons
            aria-hidden
            name="check"
            size={24}
            color={getContrastingColor(colorHex)}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    padding: 2,
  },
  fill: {
    flex: 1,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
