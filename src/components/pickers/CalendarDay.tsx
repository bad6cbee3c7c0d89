import type {Dayjs} from 'dayjs';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useColors} from '../../context/ThemeContext';
import {formatDate} from '../../domain/dates';
import {INPUT_RADIUS, TOUCH_TARGET} from '../../theme/metrics';
import {LIMITED_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface CalendarDayProps {
  day: Dayjs;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(day: Date): void;
}

export function CalendarDay({
  day,
  isSelected,
  isDisabled,
  onSelect,
}: CalendarDayProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={`${day.format('dddd')}, ${formatDate(day.toDate())}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(day.toDate())}
      style={[styles.day, isSelected && {backgroundColor: colors.primary}]}>
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onFill' : 'text'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {day.date()}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: TOUCH_TARGET,
    borderRadius: INPUT_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
