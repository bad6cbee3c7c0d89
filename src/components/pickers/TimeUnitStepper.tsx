import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {useColors} from '../../context/ThemeContext';
import {INPUT_RADIUS, TOUCH_TARGET} from '../../theme/metrics';
import {LIMITED_FONT_SCALE, TEXT_STYLES} from '../../theme/typography';
import {IconButton} from '../IconButton';

interface TimeUnitStepperProps {
  label: string;
  digits: string;
  /** The value at which the unit wraps to 0. */
  modulus: number;
  step: number;
  onChange(digits: string): void;
}

export function TimeUnitStepper({
  label,
  digits,
  modulus,
  step,
  onChange,
}: TimeUnitStepperProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const stepCount = Number(digits) / step;

  const handleStep = (nextStepCount: number): void =>
    onChange(
      String((nextStepCount * step + modulus) % modulus).padStart(2, '0'),
    );

  return (
    <View style={[styles.stepper, {backgroundColor: colors.input}]}>
      <IconButton
        icon="remove"
        label={t('common.time.decrease', {unit: label})}
        onPress={() => handleStep(Math.ceil(stepCount) - 1)}
      />
      <TextInput
        aria-label={label}
        value={digits}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        style={[styles.input, {color: colors.text}]}
      />
      <IconButton
        icon="add"
        label={t('common.time.increase', {unit: label})}
        onPress={() => handleStep(Math.floor(stepCount) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: INPUT_RADIUS,
  },
  input: {
    ...TEXT_STYLES.largeAmount,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
  },
});
