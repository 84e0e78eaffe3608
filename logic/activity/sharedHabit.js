import {splitIntoWeeks} from '../calendar/monthGrid';
import {listHabitDays} from '../habits/habitDays';
import {countDueDays} from '../habits/progress';

/**
 * Returns `{weeks, doneCount, dueCount}` for a result of `readSharedHabit`. A
 * week is seven habit days from `firstWeekday`, null outside the shared dates.
 */
export function summarizeSharedHabit(
  {habit, counts, firstDate, today},
  firstWeekday,
) {
  const days = listHabitDays({
    habit,
    counts,
    firstDate,
    lastDate: today,
    today,
  });
  return {
    weeks: splitIntoWeeks(days, {firstDate, firstWeekday}),
    ...countDueDays(days),
  };
}
