import dayjs from 'dayjs';
import 'dayjs/locale/de';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useNow} from '../../context/useAppState';
import {getCalendarWeeks} from '../../domain/calendarWeeks';
import {useFormatters} from '../../i18n/useFormatters';
import {CARD_MARGIN, TOUCH_TARGET} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {CalendarDay} from './CalendarDay';

interface CalendarProps {
  selectedDay: Date;
  onSelect(day: Date): void;
}

/**
 * Picks a day up to today. react-native-ui-datepicker cannot do this on a phone: it passes each
 * date through dayjs's timezone plugin, which parses a date string that Hermes rejects.
 */
export function Calendar({selectedDay, onSelect}: CalendarProps): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const now = useNow();
  const [month, setMonth] = useState(dayjs(selectedDay).locale(language));
  const weeks = getCalendarWeeks(month);

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <AppText
          aria-live="polite"
          variant="title"
          color="accent"
          isCentered
          style={styles.column}>
          {month.format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          isDisabled={!month.isBefore(now, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map(day => (
          <AppText
            key={day.day()}
            variant="label"
            color="secondaryText"
            isCentered
            style={styles.column}>
            {day.format('dd')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.row, styles.week]}>
          {week.map(day => (
            <View key={day.day()} style={styles.column}>
              {day.isSame(month, 'month') && (
                <CalendarDay
                  day={day}
                  isSelected={day.isSame(selectedDay, 'day')}
                  isDisabled={day.isAfter(now, 'day')}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingHorizontal: CARD_MARGIN},
  row: {flexDirection: 'row', alignItems: 'center'},
  week: {minHeight: TOUCH_TARGET},
  column: {flex: 1},
});
