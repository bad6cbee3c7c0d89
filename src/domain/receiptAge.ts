import dayjs from 'dayjs';

const OLD_AFTER_MONTHS = 12;
const SHOW_WEEKS_FROM_DAYS = 14;
const SHOW_MONTHS_FROM_MONTHS = 2;
const MANUAL_ENTRY_HINT_FROM_DAYS = 30;

export type ReceiptAge =
  | {kind: 'today' | 'yesterday' | 'old'}
  | {kind: 'days' | 'weeks' | 'months'; count: number};

function countCalendarDays(issuedAt: string, now: Date): number {
  return dayjs(now).startOf('day').diff(dayjs(issuedAt).startOf('day'), 'day');
}

/** Classifies the age of `issuedAt` in local calendar days. */
export function getReceiptAge(issuedAt: string, now: Date): ReceiptAge {
  const issueDay = dayjs(issuedAt).startOf('day');
  if (dayjs(now).isAfter(issueDay.add(OLD_AFTER_MONTHS, 'month'), 'day')) {
    return {kind: 'old'};
  }
  const monthCount = dayjs(now).diff(issueDay, 'month');
  if (monthCount >= SHOW_MONTHS_FROM_MONTHS) {
    return {kind: 'months', count: monthCount};
  }
  const dayCount = countCalendarDays(issuedAt, now);
  if (dayCount >= SHOW_WEEKS_FROM_DAYS) {
    return {kind: 'weeks', count: Math.floor(dayCount / 7)};
  }
  if (dayCount > 1) {
    return {kind: 'days', count: dayCount};
  }
  return {kind: dayCount === 1 ? 'yesterday' : 'today'};
}

/** Some tills stop scanning a receipt after 30 days; staff can still enter it. */
export function mayNeedManualEntry(issuedAt: string, now: Date): boolean {
  return countCalendarDays(issuedAt, now) >= MANUAL_ENTRY_HINT_FROM_DAYS;
}
