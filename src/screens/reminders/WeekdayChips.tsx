import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useColors} from '../../context/ThemeContext';
import {WEEKDAYS, type Weekday} from '../../domain/reminderSchedule';
import {CARD_MARGIN, CARD_PADDING, TOUCH_TARGET} from '../../theme/metrics';
import {useHasLargeText} from './useHasLargeText';

const CELL_PADDING = 2;
const SINGLE_ROW_WINDOW_WIDTH =
  WEEKDAYS.length * TOUCH_TARGET +
  2 * (CARD_MARGIN + CARD_PADDING - CELL_PADDING);

interface WeekdayChipsProps {
  selectedWeekdays: number[];
  onToggle(weekday: Weekday): void;
}

/** Monday to Sunday in one row, or in two where seven touch targets do not fit. */
export function WeekdayChips({
  selectedWeekdays,
  onToggle,
}: WeekdayChipsProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {width} = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isSingleRow = width >= SINGLE_ROW_WINDOW_WIDTH && !hasLargeText;

  return (
    <View style={styles.grid}>
      {WEEKDAYS.map(weekday => {
        const isSelected = selectedWeekdays.includes(weekday);
        const backgroundColor = isSelected ? colors.primary : colors.input;
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={t(`reminders.weekdays.day${weekday}`)}
            aria-checked={isSelected}
            onPress={() => onToggle(weekday)}
            style={isSingleRow ? styles.singleRowCell : styles.twoRowCell}>
            <View style={[styles.chip, {backgroundColor}]}>
              <AppText variant="label" color={isSelected ? 'onFill' : 'text'}>
                {t(`reminders.shortWeekdays.day${weekday}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  singleRowCell: {flex: 1},
  twoRowCell: {width: '25%'},
  chip: {
    margin: CELL_PADDING,
    minHeight: TOUCH_TARGET - 2 * CELL_PADDING,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
