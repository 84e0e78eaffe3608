import moment from 'moment-timezone';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function subtractDays(date, dayCount) {
  return moment.utc(date).subtract(dayCount, 'days').format('YYYY-MM-DD');
}

function createHabit({
  today,
  index,
  pattern,
  days = EVERY_DAY,
  targetPerDay = 1,
  ...fields
}) {
  const startDate = subtractDays(today, pattern.length - 1);
  return {
    id: `habit${index + 1}`,
    name: 'Morning prayer',
    discipline: 'prayer',
    lifeArea: 'Time with God',
    schedule: days === EVERY_DAY ? 'daily' : 'custom',
    days,
    targetPerDay,
    archived: false,
    createdAt: index + 1,
    startDate,
    scheduleHistory: {[startDate]: days},
    targetHistory: {[startDate]: targetPerDay},
    ...fields,
  };
}

function createLogs({habit, pattern, today}) {
  return [...pattern]
    .map((symbol, index) => {
      const date = subtractDays(today, pattern.length - 1 - index);
      const count = symbol === 'D' ? habit.targetPerDay : Number(symbol);
      return {id: `${habit.id}_${date}`, habitId: habit.id, date, count};
    })
    .filter(
      ({date, count}) =>
        count > 0 && habit.days.includes(moment.utc(date).day()),
    );
}

/**
 * Returns `{habits, habitLogs}` with the IDs `habit1`, `habit2` and so on. A
 * definition holds habit fields and a `pattern` with one symbol for each date
 * from the start to `today`: `D` is done, a digit is a count, and `x` or `?` has
 * no log. Unscheduled dates have no log.
 */
export function createHabitRecords(today, definitions) {
  const entries = definitions.map(({pattern = '?', ...fields}, index) => {
    const habit = createHabit({today, index, pattern, ...fields});
    return {habit, logs: createLogs({habit, pattern, today})};
  });
  return {
    habits: entries.map(({habit}) => habit),
    habitLogs: entries.flatMap(({logs}) => logs),
  };
}
