import {formatUtcOffset} from '../../../logic/calendar/timeZones';
import timeZoneData from '../../../logic/calendar/timeZoneData.json';

const FIRST_INSTANT = Date.UTC(1900, 0, 1);
const LAST_INSTANT = Date.UTC(2100, 11, 31);

// An isolated instance keeps the complete data out of the app's instance.
let completeMoment;
jest.isolateModules(() => {
  completeMoment = require('moment-timezone');
});

/** Returns the first and last instant of the range, and those on both sides of each transition in it. */
function listBoundaryInstants(timeZone) {
  const transitions = completeMoment.tz
    .zone(timeZone)
    .untils.filter((until) => until > FIRST_INSTANT && until < LAST_INSTANT);
  return [
    FIRST_INSTANT,
    LAST_INSTANT,
    ...transitions.flatMap((until) => [until - 1000, until + 1000]),
  ];
}

function hasExpectedOffsets(timeZone) {
  return listBoundaryInstants(timeZone).every(
    (instant) =>
      formatUtcOffset(instant, timeZone) ===
      completeMoment.tz(instant, timeZone).format('[UTC]Z'),
  );
}

test('scripts/buildTimeZones.mjs has run for the installed moment-timezone', () => {
  expect(timeZoneData.version).toBe(completeMoment.tz.dataVersion);
});

test('every zone has the offsets of the complete data from 1900 to 2100', () => {
  const differingZones = completeMoment.tz
    .names()
    .filter((timeZone) => !hasExpectedOffsets(timeZone));

  expect(differingZones).toEqual([]);
});
