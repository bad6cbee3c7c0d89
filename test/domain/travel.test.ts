import {formatDistance, splitDuration} from '../../src/domain/travel';

it.each([
  [0, 'en', '0 m'],
  [347, 'en', '350 m'],
  [996, 'en', '1 km'],
  [1240, 'en', '1.2 km'],
  [1240, 'de', '1,2 km'],
  [140_400, 'de', '140 km'],
])('formats %d meters in %s as "%s"', (meters, language, expectedText) => {
  expect(formatDistance(meters, language)).toBe(
    expectedText.replace(' ', '\u00a0'),
  );
});

it.each([
  [5, {hours: 0, minutes: 1}],
  [692, {hours: 0, minutes: 12}],
  [3590, {hours: 1, minutes: 0}],
])('splits %d seconds', (seconds, expected) => {
  expect(splitDuration(seconds)).toEqual(expected);
});
