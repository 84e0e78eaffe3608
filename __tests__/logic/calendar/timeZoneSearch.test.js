import {
  createTimeZoneIndex,
  getTimeZoneLabel,
  searchTimeZones,
} from '../../../logic/calendar/timeZoneSearch';
import {isKnownTimeZone} from '../../../logic/calendar/timeZones';

const index = createTimeZoneIndex();

test.each([
  ['new york', 'America/New_York'],
  ['  NEW  yo', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['kyiv', 'Europe/Kyiv'],
  ['kiev', 'Europe/Kyiv'],
  ['calcutta', 'Asia/Kolkata'],
  ['st. john’s', 'America/St_Johns'],
  ['Paris, France', 'Europe/Paris'],
  ['nigeria', 'Africa/Lagos'],
  ['india', 'Asia/Kolkata'],
  ['uk', 'Europe/London'],
  ['utc', 'UTC'],
])('the first result for "%s" is %s', (query, expectedTimeZone) => {
  expect(searchTimeZones(index, query)[0].timeZone).toBe(expectedTimeZone);
});

test('a result is named after the city that matched', () => {
  expect(searchTimeZones(index, 'dallas')).toMatchObject([
    {city: 'Dallas', timeZone: 'America/Chicago'},
  ]);
});

test('an unknown place has no results', () => {
  expect(searchTimeZones(index, 'narnia (')).toEqual([]);
});

test('every listed zone is known to the date functions', () => {
  expect(
    searchTimeZones(index, '').filter(
      ({timeZone}) => !isKnownTimeZone(timeZone),
    ),
  ).toEqual([]);
});

test.each([
  ['America/Chicago', 'Chicago · Central Time'],
  ['Asia/Calcutta', 'Kolkata · India Time'],
  ['Etc/GMT+3', 'UTC-03:00'],
])('the label of %s is %s', (timeZone, expectedLabel) => {
  expect(getTimeZoneLabel(timeZone, 0)).toBe(expectedLabel);
});
