import {
  getActiveWeekdays,
  getNextOccurrence,
  getNextReminderDate,
  toggleWeekday,
} from '../../src/domain/reminderSchedule';

const SCHEDULE = {enabled: true, weekdays: [1, 5], time: '17:30'};

describe('getNextOccurrence', () => {
  it.each`
    name                                  | weekday | time       | now                    | expected
    ${'later today'}                      | ${5}    | ${'17:30'} | ${'2027-01-08T16:29Z'} | ${'2027-01-08T16:30Z'}
    ${'next week when it is due now'}     | ${5}    | ${'17:30'} | ${'2027-01-08T16:30Z'} | ${'2027-01-15T16:30Z'}
    ${'Monday midnight on a Sunday'}      | ${1}    | ${'00:00'} | ${'2027-01-10T22:59Z'} | ${'2027-01-10T23:00Z'}
    ${'summer time after the change'}     | ${1}    | ${'17:30'} | ${'2027-03-23T12:00Z'} | ${'2027-03-29T15:30Z'}
    ${'winter time after the change'}     | ${1}    | ${'17:30'} | ${'2027-10-26T12:00Z'} | ${'2027-11-01T16:30Z'}
    ${'03:00 for the skipped 02:30'}      | ${7}    | ${'02:30'} | ${'2027-03-27T12:00Z'} | ${'2027-03-28T01:00Z'}
    ${'the first of the repeated 02:30'}  | ${7}    | ${'02:30'} | ${'2027-10-30T12:00Z'} | ${'2027-10-31T00:30Z'}
    ${'next week between the two 02:30s'} | ${7}    | ${'02:30'} | ${'2027-10-31T01:10Z'} | ${'2027-11-07T01:30Z'}
  `('returns $name', ({weekday, time, now, expected}) => {
    expect(getNextOccurrence(weekday, time, new Date(now))).toEqual(
      new Date(expected),
    );
  });
});

describe('getNextReminderDate', () => {
  const wednesday = new Date('2027-01-06T12:00');

  it('returns the soonest of the selected weekdays', () => {
    expect(getNextReminderDate(SCHEDULE, wednesday)).toEqual(
      new Date('2027-01-08T17:30'),
    );
  });

  it('returns null while reminders are off', () => {
    expect(
      getNextReminderDate({...SCHEDULE, enabled: false}, wednesday),
    ).toBeNull();
  });
});

it('orders imported weekdays and drops their duplicates', () => {
  expect(getActiveWeekdays({...SCHEDULE, weekdays: [7, 1, 7]})).toEqual([1, 7]);
});

describe('toggleWeekday', () => {
  it('inserts a weekday in order', () => {
    expect(toggleWeekday(SCHEDULE, 3)).toEqual([1, 3, 5]);
  });

  it('removes a selected weekday', () => {
    expect(toggleWeekday(SCHEDULE, 1)).toEqual([5]);
  });

  it('refuses to remove the last weekday while reminders are on', () => {
    expect(toggleWeekday({...SCHEDULE, weekdays: [5]}, 5)).toBeNull();
  });

  it('removes the last weekday while reminders are off', () => {
    expect(
      toggleWeekday({...SCHEDULE, enabled: false, weekdays: [5]}, 5),
    ).toEqual([]);
  });
});
