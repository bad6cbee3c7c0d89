import fc from 'fast-check';

import {getExpectedTriggers} from '../../src/domain/reminderTriggers';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const CONTENT = {title: 'Title', body: 'Body', language: 'en'};
const SPRING_CHANGE_DAYS = ['2027-03-28', '2028-03-26'];
const AUTUMN_CHANGE_DAYS = ['2027-10-31', '2028-10-29'];

// Intl is independent of the Date arithmetic under test. Swedish prints "2027-03-28 03:00".
const berlinFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});

function getBerlinFields(timestamp) {
  const [day, time] = berlinFormat.format(timestamp).split(' ');
  const utcDay = new Date(day);
  return {
    day,
    time,
    weekday: utcDay.getUTCDay() || 7,
    dayNumber: utcDay.getTime() / DAY_MS,
  };
}

function getFirstValidTime(day, time) {
  const isSkipped = SPRING_CHANGE_DAYS.includes(day) && time.startsWith('02');
  return isSkipped ? '03:00' : time;
}

function createNearClockChangeArbitrary(maxMinutes) {
  return fc
    .tuple(
      fc.constantFrom(...SPRING_CHANGE_DAYS, ...AUTUMN_CHANGE_DAYS),
      fc.integer({min: -maxMinutes, max: maxMinutes}),
    )
    .map(
      ([day, minutes]) =>
        new Date(Date.parse(`${day}T01:00Z`) + minutes * MINUTE_MS),
    );
}

const nowArbitrary = fc.oneof(
  createNearClockChangeArbitrary(3 * 60),
  createNearClockChangeArbitrary(8 * 24 * 60),
  fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-12-31'),
    noInvalidDate: true,
  }),
);

// Half of the times fall in the hour that the clock changes skip or repeat.
const timeArbitrary = fc
  .tuple(fc.oneof(fc.constant(2), fc.nat(23)), fc.nat(59))
  .map(units => units.map(unit => String(unit).padStart(2, '0')).join(':'));

function assertForEverySchedule(checkTriggers) {
  fc.assert(
    fc.property(
      fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
      timeArbitrary,
      nowArbitrary,
      (weekdays, time, now) => {
        const schedule = {enabled: true, weekdays, time};
        const triggers = getExpectedTriggers({schedule, content: CONTENT}, now);
        checkTriggers({triggers, weekdays, time, now});
      },
    ),
    {seed: 20270328, numRuns: 1000},
  );
}

it('puts each trigger in the future', () => {
  assertForEverySchedule(({triggers, now}) => {
    for (const {timestamp} of triggers) {
      expect(timestamp).toBeGreaterThan(now.getTime());
    }
  });
});

it('puts each trigger at most seven calendar days away', () => {
  assertForEverySchedule(({triggers, now}) => {
    for (const {timestamp} of triggers) {
      expect(
        getBerlinFields(timestamp).dayNumber - getBerlinFields(now).dayNumber,
      ).toBeLessThanOrEqual(7);
    }
  });
});

it('puts one trigger on each selected weekday', () => {
  assertForEverySchedule(({triggers, weekdays}) => {
    expect(
      triggers.map(({timestamp}) => getBerlinFields(timestamp).weekday),
    ).toEqual(weekdays);
  });
});

it('puts each trigger at its local time, or the first valid time after it', () => {
  assertForEverySchedule(({triggers, time}) => {
    for (const {timestamp} of triggers) {
      const fields = getBerlinFields(timestamp);
      expect(fields.time).toBe(getFirstValidTime(fields.day, time));
    }
  });
});

it('expects no trigger while reminders are off', () => {
  const schedule = {enabled: false, weekdays: [1, 5], time: '17:30'};

  expect(
    getExpectedTriggers({schedule, content: CONTENT}, new Date('2027-01-08')),
  ).toEqual([]);
});
