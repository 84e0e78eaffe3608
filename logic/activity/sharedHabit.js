import {getWeekday} from '../calendar/dates';
import {listHabitDays} from '../habits/habitDays';

const WEEK_LENGTH = 7;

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
  const offset =
    (getWeekday(firstDate) - firstWeekday + WEEK_LENGTH) % WEEK_LENGTH;
  const weeks = Array.from(
    {length: Math.ceil((offset + days.length) / WEEK_LENGTH)},
    (_week, weekIndex) =>
      Array.from(
        {length: WEEK_LENGTH},
        (_day, dayIndex) =>
          days[weekIndex * WEEK_LENGTH + dayIndex - offset] ?? null,
      ),
  );
  const countDays = (status) =>
    days.filter((day) => day.status === status).length;
  return {
    weeks,
    doneCount: countDays('done'),
    dueCount: countDays('done') + countDays('missed'),
  };
}
