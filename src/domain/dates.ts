import dayjs from 'dayjs';

type DateInput = string | number | Date;

const FUTURE_TOLERANCE_MINUTES = 5;

export function formatDate(date: DateInput): string {
  return dayjs(date).format('DD.MM.YYYY');
}

export function formatTime(date: DateInput): string {
  return dayjs(date).format('HH:mm');
}

export function formatDateTime(date: DateInput): string {
  return `${formatDate(date)}, ${formatTime(date)}`;
}

/** Returns `HH:mm`, or null if the digits are no time of day. */
export function parseTime(
  hourDigits: string,
  minuteDigits: string,
): string | null {
  const isValid =
    hourDigits !== '' &&
    minuteDigits !== '' &&
    Number(hourDigits) < 24 &&
    Number(minuteDigits) < 60;
  return isValid
    ? `${hourDigits.padStart(2, '0')}:${minuteDigits.padStart(2, '0')}`
    : null;
}

/** Returns the local day of `date` at `time`, which is `HH:mm`. */
export function combineDateAndTime(date: DateInput, time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  const day = new Date(date);
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hour,
    minute,
  );
}

/** Allows for a return machine whose clock is slightly ahead of the phone's. */
export function isInFuture(date: DateInput, now: Date): boolean {
  return dayjs(date).isAfter(
    dayjs(now).add(FUTURE_TOLERANCE_MINUTES, 'minute'),
  );
}

/** Orders stored UTC timestamps from oldest to newest. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
