import {getLocalTime, resolveTimeZone} from '../../../logic/calendar/timeZones';

const instant = Date.parse('2027-01-22T12:00:00Z');

test('a known zone is returned unchanged', () => {
  expect(
    resolveTimeZone({timeZone: 'Europe/Kyiv', utcOffsetMinutes: 0, instant}),
  ).toBe('Europe/Kyiv');
});

test.each([
  [-480, '04:00'],
  [0, '12:00'],
  [180, '15:00'],
  [345, '17:45'],
])(
  'an unknown zone at offset %i keeps the local time %s',
  (utcOffsetMinutes, expectedTime) => {
    const timeZone = resolveTimeZone({
      timeZone: 'Asia/New_Zone',
      utcOffsetMinutes,
      instant,
    });

    expect(getLocalTime(instant, timeZone)).toBe(expectedTime);
  },
);
