/**
 * The app's only module that imports moment-timezone. It uses bundled zone data,
 * because Hermes's Intl rejects some valid zone names.
 */
import moment from 'moment-timezone/moment-timezone.js';

// scripts/buildTimeZones.mjs writes this file.
import timeZoneData from './timeZoneData.json';

moment.tz.load(timeZoneData);

/** Returns the `YYYY-MM-DD` date in `timeZone` at `instant` (epoch ms). */
export function getLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD');
}

/** Returns the `HH:mm` time in `timeZone` at `instant` (epoch ms). */
export function getLocalTime(instant, timeZone) {
  return moment.tz(instant, timeZone).format('HH:mm');
}

/**
 * Returns the instant (epoch ms) of `date` and `time` in `timeZone`. A time that
 * daylight saving skips moves forward, and one that it repeats is the first.
 */
export function getInstant({date, time, timeZone}) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return moment.tz([year, month - 1, day, hour, minute], timeZone).valueOf();
}

/** Returns the offset of `timeZone` at `instant`, such as `UTC+05:30`. */
export function formatUtcOffset(instant, timeZone) {
  return moment.tz(instant, timeZone).format('[UTC]Z');
}

export function isKnownTimeZone(timeZone) {
  return moment.tz.zone(timeZone) !== null;
}

/**
 * Returns `timeZone` if it is known, or else a zone that is `utcOffsetMinutes`
 * ahead of UTC at `instant`. moment-timezone treats an unknown name as UTC.
 */
export function resolveTimeZone({timeZone, utcOffsetMinutes, instant}) {
  if (isKnownTimeZone(timeZone)) {
    return timeZone;
  }
  // Etc/GMT names have the opposite sign, and exist for whole hours only.
  const sign = utcOffsetMinutes > 0 ? '-' : '+';
  const fixedZone = `Etc/GMT${sign}${Math.abs(utcOffsetMinutes) / 60}`;
  if (isKnownTimeZone(fixedZone)) {
    return fixedZone;
  }
  const getOffsetError = (name) =>
    Math.abs(moment.tz(instant, name).utcOffset() - utcOffsetMinutes);
  return moment.tz
    .names()
    .reduce((nearest, name) =>
      getOffsetError(name) < getOffsetError(nearest) ? name : nearest,
    );
}
