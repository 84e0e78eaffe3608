/**
 * The only module that imports moment-timezone. It carries its own zone data,
 * whereas Hermes's Intl rejects some valid zone names.
 */
import moment from 'moment-timezone';

/** Returns the `YYYY-MM-DD` date in `timeZone` at `instant` (epoch ms). */
export function getLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD');
}

/** Returns the `HH:mm` time in `timeZone` at `instant` (epoch ms). */
export function getLocalTime(instant, timeZone) {
  return moment.tz(instant, timeZone).format('HH:mm');
}

export function isKnownTimeZone(timeZone) {
  return moment.tz.zone(timeZone) !== null;
}
