import moment from 'moment-timezone';

import {getPlanLimits} from '../domain/plans.js';

/**
 * Returns `{date, used, limit, resetsAt}` at `now`, from the `user` and `usage`
 * documents. Only a later date resets it, so returning to a time zone does not.
 */
export function computeAllowance({user, usage, now}) {
  const timeZone = moment.tz.zone(user?.timeZone ?? '')?.name ?? 'UTC';
  const today = moment.tz(now, timeZone).format('YYYY-MM-DD');
  const {date, used} = usage?.date >= today ? usage : {date: today, used: 0};
  const nextDate = moment.utc(date).add(1, 'day').format('YYYY-MM-DD');
  return {
    date,
    used,
    limit: getPlanLimits(user, now).assistantRequestCount,
    resetsAt: moment.tz(nextDate, timeZone).valueOf(),
  };
}
