import {
  addDays,
  getUserDate,
  getUserDateStart,
} from '../calendar/localDates.js';
import {getPlanLimits} from '../domain/plans.js';

/**
 * Returns `{date, used, limit, resetsAt}` at `now`, from the `user` and `usage`
 * documents. Only a later date resets it, so returning to a time zone does not.
 */
export function computeAllowance({user, usage, now}) {
  const today = getUserDate(user, now);
  const {date, used} = usage?.date >= today ? usage : {date: today, used: 0};
  return {
    date,
    used,
    limit: getPlanLimits(user, now).assistantRequestCount,
    resetsAt: getUserDateStart(user, addDays(date, 1)),
  };
}
