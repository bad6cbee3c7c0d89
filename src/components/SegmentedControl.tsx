import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {TOUCH_TARGET} from '../theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getTitle(value: Value): string;
  onChange(value: Value): void;
}

// RNEUI's ButtonGroup has a fixed height and cannot report the selected button to screen readers.
export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getTitle,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, {borderColor: colors.divider}]}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors.primary},
            ]}>
            <AppText
              variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
              color={isSelected ? 'onFill' : 'text'}
              isCentered>
              {getTitle(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    justifyContent: 'center',
  },
});
