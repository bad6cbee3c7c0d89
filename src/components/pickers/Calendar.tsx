import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import {useColors} from '../../context/ThemeContext';
import {useFormatters} from '../../i18n/useFormatters';
import {CARD_PADDING, INPUT_RADIUS} from '../../theme/metrics';
import {TEXT_STYLES} from '../../theme/typography';
import {Icon} from '../Icon';

const MONDAY = 1;

interface CalendarProps {
  day: Date;
  onChange(day: Date): void;
}

/** Picks a day up to today. */
export function Calendar({day, onChange}: CalendarProps): ReactNode {
  const colors = useColors();
  const {language} = useFormatters();
  const label = {...TEXT_STYLES.body, color: colors.text};
  const headerLabel = {...TEXT_STYLES.title, color: colors.accent};
  const selection = {
    backgroundColor: colors.primary,
    borderRadius: INPUT_RADIUS,
  };
  const selectionLabel = {...TEXT_STYLES.bodyStrong, color: colors.onFill};

  return (
    <DateTimePicker
      mode="single"
      date={day}
      maxDate={new Date().setHours(23, 59, 59, 999)}
      locale={language}
      firstDayOfWeek={MONDAY}
      containerHeight={280}
      onChange={({date}) => onChange(date as Date)}
      components={{
        IconPrev: <Icon name="chevron-left" />,
        IconNext: <Icon name="chevron-right" />,
      }}
      style={styles.calendar}
      styles={{
        day_label: label,
        month_label: label,
        year_label: label,
        weekday_label: {...TEXT_STYLES.label, color: colors.secondaryText},
        month_selector_label: headerLabel,
        year_selector_label: headerLabel,
        button_prev: styles.arrow,
        button_next: styles.arrow,
        selected: selection,
        selected_month: selection,
        selected_year: selection,
        selected_label: selectionLabel,
        selected_month_label: selectionLabel,
        selected_year_label: selectionLabel,
        disabled: styles.disabled,
      }}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {paddingHorizontal: CARD_PADDING},
  arrow: {padding: 12},
  disabled: {opacity: 0.35},
});
