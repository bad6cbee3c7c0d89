import dayjs from 'dayjs';

import {getCalendarWeeks} from '../../src/domain/calendarWeeks';

it.each([
  ['2027-01-08', '2026-12-28'],
  ['2027-02-14', '2027-02-01'],
  ['2026-11-30', '2026-10-26'],
])('starts the month of %s on Monday, %s', (date, expectedMonday) => {
  expect(getCalendarWeeks(dayjs(date))[0][0].format('YYYY-MM-DD')).toBe(
    expectedMonday,
  );
});

it.each(['2026-03-01', '2026-10-01'])(
  'has each day of %s once, despite the clock change',
  date => {
    const days = getCalendarWeeks(dayjs(date))
      .flat()
      .filter(day => day.isSame(date, 'month'));

    expect(days.map(day => day.date())).toEqual(
      Array.from({length: 31}, (_, index) => index + 1),
    );
  },
);
