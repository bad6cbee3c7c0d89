import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {parseTime} from '../../domain/dates';
import {CARD_PADDING} from '../../theme/metrics';
import {AlertText} from '../AlertText';
import {AppText} from '../AppText';
import {TimeUnitStepper} from './TimeUnitStepper';

interface TimePickerProps {
  /** `HH:mm`. */
  initialTime: string;
  /** `time` is null while the typed digits are no valid time. */
  onChange(time: string | null): void;
}

export function TimePicker({
  initialTime,
  onChange,
}: TimePickerProps): ReactNode {
  const {t} = useTranslation();
  const [[hourDigits, minuteDigits], setDigits] = useState(
    initialTime.split(':'),
  );

  function handleChange(
    nextHourDigits: string,
    nextMinuteDigits: string,
  ): void {
    setDigits([nextHourDigits, nextMinuteDigits]);
    onChange(parseTime(nextHourDigits, nextMinuteDigits));
  }

  return (
    <View style={styles.picker}>
      <View style={styles.steppers}>
        <TimeUnitStepper
          label={t('common.time.hour')}
          digits={hourDigits}
          modulus={24}
          step={1}
          onChange={digits => handleChange(digits, minuteDigits)}
        />
        <AppText aria-hidden variant="largeAmount">
          :
        </AppText>
        <TimeUnitStepper
          label={t('common.time.minute')}
          digits={minuteDigits}
          modulus={60}
          step={5}
          onChange={digits => handleChange(hourDigits, digits)}
        />
      </View>
      {parseTime(hourDigits, minuteDigits) === null && (
        <AlertText message={t('common.time.invalid')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: 8, paddingHorizontal: CARD_PADDING, paddingVertical: 4},
  steppers: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
