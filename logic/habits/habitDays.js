import {getWeekday, listDates} from '../calendar/dates';
import {getFirstValue, getValueOnDate} from './history';

/** A date before the habit's start follows its first schedule and target. */
function getSettingOnDate(history, date) {
  return getValueOnDate(history, date) ?? getFirstValue(history);
}

export function getTargetOnDate(habit, date) {
  return getSettingOnDate(habit.targetHistory, date);
}

/** Returns whether `date` is a scheduled, unpaused day of `habit`. */
export function isDueOnDate({scheduleHistory, pauseHistory = {}}, date) {
  return (
    !getValueOnDate(pauseHistory, date) &&
    getSettingOnDate(scheduleHistory, date).includes(getWeekday(date))
  );
}

function getDayStatus({habit, date, isDone, today}) {
  if (date > today) {
    return 'future';
  }
  if (!isDueOnDate(habit, date)) {
    return 'unscheduled';
  }
  if (isDone) {
    return 'done';
  }
  if (date === today) {
    return 'open';
  }
  return date < habit.startDate ? 'untracked' : 'missed';
}

/**
 * Returns `{date, count, target, isDone, status}`. `status` is `done`, `missed`,
 * `open`, `unscheduled`, `future`, or `untracked` for a day before
 * `habit.startDate` that was not filled in.
 */
export function getHabitDay({habit, date, count = 0, today}) {
  const target = getTargetOnDate(habit, date);
  const isDone = count >= target;
  return {
    date,
    count: Math.min(count, target),
    target,
    isDone,
    status: getDayStatus({habit, date, isDone, today}),
  };
}

/** Returns the days from `firstDate` to `lastDate`. `counts` maps dates to logged counts. */
export function listHabitDays({habit, counts, firstDate, lastDate, today}) {
  return listDates(firstDate, lastDate).map((date) =>
    getHabitDay({habit, date, count: counts[date], today}),
  );
}

/** Returns `count` plus `step`, from 0 to `target`. `count` may exceed a lowered target. */
export function stepCount({count, step, target}) {
  return Math.max(0, Math.min(target, Math.min(count, target) + step));
}
