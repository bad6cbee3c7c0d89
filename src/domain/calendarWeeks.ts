import type {Dayjs} from 'dayjs';

const DAYS_PER_WEEK = 7;
// The most that a month touches. A constant count keeps the calendar's buttons in place.
const WEEK_COUNT = 6;

/** Returns six weeks from Monday to Sunday, starting with the one that contains the first of `month`. */
export function getCalendarWeeks(month: Dayjs): Dayjs[][] {
  const firstDay = month.startOf('month');
  const daysSinceMonday = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) =>
      firstDay.add(
        weekIndex * DAYS_PER_WEEK + dayIndex - daysSinceMonday,
        'day',
      ),
    ),
  );
}
