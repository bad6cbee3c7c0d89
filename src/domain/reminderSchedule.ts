import dayjs from 'dayjs';

import type {ReminderSettings} from '../types/settings';
import {combineDateAndTime, formatTime} from './dates';

/** ISO weekdays, from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export type ReminderSchedule = Pick<
  ReminderSettings,
  'enabled' | 'weekdays' | 'time'
>;

export function getWeekday(date: Date): Weekday {
  return WEEKDAYS[(date.getDay() + 6) % 7];
}

/** The weekdays that get a reminder, in order and without duplicates. */
export function getActiveWeekdays({
  enabled,
  weekdays,
}: ReminderSchedule): Weekday[] {
  return enabled ? WEEKDAYS.filter(weekday => weekdays.includes(weekday)) : [];
}

/** Returns `time` on the local day of `day`, or the first valid time after it if a clock change skips it. */
export function getOccurrenceOnDay(day: Date, time: string): Date {
  const occurrence = combineDateAndTime(day, time);
  if (formatTime(occurrence) === time) {
    return occurrence;
  }
  const [hour] = time.split(':').map(Number);
  return combineDateAndTime(day, `${hour + 1}:00`);
}

/** Counts in calendar days, because a week with a clock change has 167 or 169 hours. */
export function getNextOccurrence(
  weekday: Weekday,
  time: string,
  now: Date,
): Date {
  const day = dayjs(now).add(weekday - getWeekday(now), 'day');
  const occurrence = getOccurrenceOnDay(day.toDate(), time);
  return occurrence > now
    ? occurrence
    : getOccurrenceOnDay(day.add(1, 'week').toDate(), time);
}

/** Returns null while reminders are off. */
export function getNextReminderDate(
  schedule: ReminderSchedule,
  now: Date,
): Date | null {
  const timestamps = getActiveWeekdays(schedule).map(weekday =>
    getNextOccurrence(weekday, schedule.time, now).getTime(),
  );
  return timestamps.length > 0 ? new Date(Math.min(...timestamps)) : null;
}

/** Returns the weekdays with `weekday` added or removed, or null if that would leave enabled reminders without one. */
export function toggleWeekday(
  {enabled, weekdays}: ReminderSchedule,
  weekday: Weekday,
): number[] | null {
  const nextWeekdays = weekdays.includes(weekday)
    ? weekdays.filter(selectedWeekday => selectedWeekday !== weekday)
    : [...weekdays, weekday].sort((first, second) => first - second);
  return enabled && nextWeekdays.length === 0 ? null : nextWeekdays;
}
