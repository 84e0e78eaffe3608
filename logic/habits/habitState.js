import {addDays} from '../calendar/dates';
import {isDueOnDate} from './habitDays';
import {buildHistoryChanges, getLatestValue} from './history';

/** Returns `active`, `paused` or `archived`: the member's latest choice, whatever its date. */
export function getHabitState({archived, pauseHistory = {}}) {
  if (archived) {
    return 'archived';
  }
  return getLatestValue(pauseHistory) ? 'paused' : 'active';
}

export function listDueHabits(habits, date) {
  return habits.filter(
    (habit) => getHabitState(habit) === 'active' && isDueOnDate(habit, date),
  );
}

/** A pause starts after a day that is already done, so that the day still counts. */
function getPauseDate(day) {
  return day.status === 'done' ? addDays(day.date, 1) : day.date;
}

/** Returns the changes that put `habit` in `state` on `day`. Archiving also pauses. */
export function buildStateChanges({habit, state, day}) {
  const isPaused = state !== 'active';
  return {
    archived: state === 'archived',
    pauseHistory: buildHistoryChanges(
      habit.pauseHistory ?? {},
      isPaused ? getPauseDate(day) : day.date,
      isPaused,
    ),
  };
}

/** Returns the changes that restore `habit`, with the time since `deletionDay` as a pause. */
export function buildRestoreChanges({habit, deletionDay, today}) {
  const pauseDate = getPauseDate(deletionDay);
  if (getHabitState(habit) !== 'active' || pauseDate >= today) {
    return {deletedAt: null};
  }
  return {deletedAt: null, pauseHistory: {[pauseDate]: true, [today]: false}};
}
