import type {Language} from '../types/settings';
import {
  getActiveWeekdays,
  getNextOccurrence,
  getOccurrenceOnDay,
  WEEKDAYS,
  type ReminderSchedule,
  type Weekday,
} from './reminderSchedule';

const HOUR_MS = 3_600_000;
const ALARM_INTERVAL_MS = 168 * HOUR_MS;
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
// An alarm keeps its UTC time, so a change of clock or time zone can make it fire this much early.
const MAX_ALARM_DRIFT_MS = 24 * HOUR_MS;

export interface ReminderContent {
  title: string;
  body: string;
  language: Language;
}

export interface ReminderPlan {
  schedule: ReminderSchedule;
  content: ReminderContent;
}

/** One weekday's repeating notification. It carries what is needed to renew it without the wallet. */
export interface ReminderTrigger extends ReminderContent {
  id: string;
  weekday: Weekday;
  /** The local time that the user chose, as `HH:mm`. */
  time: string;
  /** The first due time. A delivery does not advance it. */
  timestamp: number;
}

interface AlarmState {
  /** The existing triggers whose alarms can fire late or early. */
  inexactTriggers: ReminderTrigger[];
  /** The trigger that has just been delivered. */
  deliveredId?: string;
}

interface TriggerChanges {
  /** Soonest first. Each replaces the trigger with the same id. */
  triggersToCreate: ReminderTrigger[];
  idsToCancel: string[];
}

export function getTriggerId(weekday: Weekday): string {
  return `reminder-${weekday}`;
}

/** One trigger for each active weekday, due at its next occurrence after `now`. */
export function getExpectedTriggers(
  {schedule, content}: ReminderPlan,
  now: Date,
): ReminderTrigger[] {
  return getActiveWeekdays(schedule).map(weekday => ({
    ...content,
    id: getTriggerId(weekday),
    weekday,
    time: schedule.time,
    timestamp: getNextOccurrence(weekday, schedule.time, now).getTime(),
  }));
}

/** Whether creating `expected` would replace an alarm for the same time that is due and has not fired yet. */
function isDeliveryPending(
  expected: ReminderTrigger,
  {inexactTriggers, deliveredId}: AlarmState,
  now: Date,
): boolean {
  const existing = inexactTriggers.find(({id}) => id === expected.id);
  if (existing === undefined || existing.id === deliveredId) {
    return false;
  }
  const firstDueDate = new Date(existing.timestamp);
  const elapsedMs = now.getTime() - existing.timestamp;
  const hasExpectedTime =
    getOccurrenceOnDay(firstDueDate, expected.time).getTime() ===
    existing.timestamp;
  return (
    hasExpectedTime &&
    elapsedMs >= 0 &&
    elapsedMs % ALARM_INTERVAL_MS <= MAX_DELIVERY_DELAY_MS
  );
}

/** Moves `expected` to the following week if a drifted alarm has already delivered it. */
function skipDeliveredOccurrence(
  expected: ReminderTrigger,
  {inexactTriggers, deliveredId}: AlarmState,
  now: Date,
): ReminderTrigger {
  const {id, weekday, time} = expected;
  const driftLimit = new Date(now.getTime() + MAX_ALARM_DRIFT_MS);
  const timestamp = getNextOccurrence(weekday, time, driftLimit).getTime();
  const wasSkippedBefore = inexactTriggers.some(
    existing => existing.id === id && existing.timestamp === timestamp,
  );
  return id === deliveredId || wasSkippedBefore
    ? {...expected, timestamp}
    : expected;
}

/** The changes that bring the OS in line with `plan` without losing or repeating a reminder. */
export function getTriggerChanges(
  plan: ReminderPlan,
  alarmState: AlarmState,
  now: Date,
): TriggerChanges {
  const expectedTriggers = getExpectedTriggers(plan, now);
  const expectedIds = expectedTriggers.map(({id}) => id);
  return {
    triggersToCreate: expectedTriggers
      .filter(expected => !isDeliveryPending(expected, alarmState, now))
      .map(expected => skipDeliveredOccurrence(expected, alarmState, now))
      .sort((first, second) => first.timestamp - second.timestamp),
    // Not taken from the OS's list, which on Android can lag behind a trigger that was just created.
    idsToCancel: WEEKDAYS.map(getTriggerId).filter(
      id => !expectedIds.includes(id),
    ),
  };
}
