import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Rules accept any text as the `timeZone` of `user`; an unknown one is UTC. */
function getTimeZone(user) {
  return moment.tz.zone(user?.timeZone ?? '')?.name ?? 'UTC';
}

/** Returns the `YYYY-MM-DD` date at `now` in the time zone of the user document `user`. */
export function getUserDate(user, now) {
  return moment.tz(now, getTimeZone(user)).format(DATE_FORMAT);
}

/** Returns the instant (epoch ms) at which `date` starts for `user`. */
export function getUserDateStart(user, date) {
  return moment.tz(date, getTimeZone(user)).valueOf();
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}
