import {
  addDays,
  getMonthEnd,
  getMonthStart,
  listDates,
} from '../../../logic/calendar/dates';
import {buildMonthGrid} from '../../../logic/calendar/monthGrid';
import {getLocalDate} from '../../../logic/calendar/timeZones';

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('getMonthEnd knows leap years', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

test('getMonthStart does not overflow from the 31st', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test('listDates is empty when endDate precedes startDate', () => {
  expect(listDates('2027-01-05', '2027-01-01')).toEqual([]);
});

test('buildMonthGrid starts each row at firstWeekday', () => {
  expect(buildMonthGrid('2026-10-15', 1)[0]).toEqual([
    null,
    null,
    null,
    '2026-10-01',
    '2026-10-02',
    '2026-10-03',
    '2026-10-04',
  ]);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-23'],
  ['Europe/Kyiv', '2027-01-22'],
  ['Pacific/Pago_Pago', '2027-01-21'],
])('getLocalDate returns the date in %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-22T10:30:00Z'), timeZone)).toBe(
    expectedDate,
  );
});
