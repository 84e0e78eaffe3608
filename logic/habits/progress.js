/** Statistics of `days`: consecutive results of `getHabitDay` that end today. */
import {listHabitDays} from './habitDays';
import {
  computeLongestStreak,
  computeStreak,
  GRACE_INTERVAL,
  hasStreakBreak,
} from './streak';

export const RATE_DAY_COUNT = 30;

function listStatuses(days) {
  return days.map(({status}) => status);
}

/** Returns the scheduled days, split at untracked ones: these end a run but are not misses. */
function listSegments(days) {
  const segments = [[]];
  for (const day of days) {
    if (day.status === 'untracked') {
      segments.push([]);
    } else if (day.status !== 'unscheduled') {
      segments.at(-1).push(day);
    }
  }
  return segments;
}

/** Returns whether no day before `days` can belong to the current streak. */
export function containsWholeStreak(days) {
  const segments = listSegments(days);
  return segments.length > 1 || hasStreakBreak(listStatuses(segments[0]));
}

/**
 * Returns the current streak. `recentGraceDate` is its grace day among the last
 * `GRACE_INTERVAL` scheduled days, or null. `hasLapsed` means that misses ended it.
 */
export function summarizeStreak(days) {
  const segment = listSegments(days).at(-1);
  const statuses = listStatuses(segment);
  const {length, graceIndexes} = computeStreak(statuses);
  const recentGraceIndex = graceIndexes.find(
    (index) => index >= segment.length - GRACE_INTERVAL,
  );
  return {
    length,
    graceDates: graceIndexes.map((index) => segment[index].date),
    recentGraceDate: segment[recentGraceIndex]?.date ?? null,
    hasLapsed: length === 0 && statuses.includes('missed'),
  };
}

/** Returns how many of `days` are done, and how many were due: done or missed. */
export function countDueDays(days) {
  const countDays = (status) =>
    days.filter((day) => day.status === status).length;
  const doneCount = countDays('done');
  return {doneCount, dueCount: doneCount + countDays('missed')};
}

/** Returns the percentage of recent days that are done, or null if none is done or missed. */
function computeRecentRate(days) {
  const {doneCount, dueCount} = countDueDays(days.slice(-RATE_DAY_COUNT));
  return dueCount === 0 ? null : Math.round((100 * doneCount) / dueCount);
}

/** Returns `{streak, longestLength, recentRate}` from all of a habit's `counts`. */
export function summarizeProgress({habit, counts, today}) {
  const [firstDate] = [habit.startDate, today, ...Object.keys(counts)].sort();
  const days = listHabitDays({
    habit,
    counts,
    firstDate,
    lastDate: today,
    today,
  });
  return {
    streak: summarizeStreak(days),
    longestLength: listSegments(days).reduce(
      (longest, segment) =>
        Math.max(longest, computeLongestStreak(listStatuses(segment))),
      0,
    ),
    recentRate: computeRecentRate(days),
  };
}
