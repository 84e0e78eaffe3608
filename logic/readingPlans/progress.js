const MAX_TODAY_DAY_COUNT = 2;

export function listUnreadDays(days) {
  return days.filter(({readDate}) => !readDate);
}

/** `nextDay` is undefined once the plan is finished; only then is `percentage` 100. */
export function getProgress(days) {
  const unreadDays = listUnreadDays(days);
  const readCount = days.length - unreadDays.length;
  return {
    dayCount: days.length,
    readCount,
    percentage: Math.floor((readCount * 100) / days.length),
    nextDay: unreadDays[0],
    endDate: days[days.length - 1].date,
  };
}

export function isBehindSchedule(days, today) {
  return days.some(({date, readDate}) => !readDate && date < today);
}

/**
 * Returns the days that Today shows: the latest read today, and the next unread
 * one if it is due. A member who is behind is offered one reading a day.
 */
export function listTodayDays(days, today) {
  const todayDays = days.filter(({readDate}) => readDate === today);
  const {nextDay} = getProgress(days);
  const canResume = todayDays.length === 0 && isBehindSchedule(days, today);
  if (canResume || nextDay?.date === today) {
    todayDays.push(nextDay);
  }
  return todayDays.slice(-MAX_TODAY_DAY_COUNT);
}
