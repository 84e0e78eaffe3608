/**
 * An enrollment is one attempt at a challenge. It copies what the member needs,
 * so a later edit of the challenge cannot affect it. `completionDates` maps a
 * day index to the date of its completion, or to null after an undo.
 */
import {addDays} from '../calendar/dates';

/** The ID is deterministic, so two devices that join offline share one record. */
export function createEnrollment({challenge, attemptNumber, startDate}) {
  return {
    id: `${challenge.id}_${attemptNumber}`,
    challengeId: challenge.id,
    attemptNumber,
    title: challenge.title,
    discipline: challenge.discipline,
    caution: challenge.caution ?? '',
    tasks: challenge.tasks,
    startDate,
    status: 'active',
  };
}

/** Returns the changes that complete a day on `date`, or undo it when `date` is null. */
export function getCompletionChanges(enrollment, {dayIndex, date}) {
  const completionDates = {...enrollment.completionDates, [dayIndex]: date};
  const isCompleted = enrollment.tasks.every(
    (_, index) => completionDates[index],
  );
  return {
    completionDates: {[dayIndex]: date},
    status: isCompleted ? 'completed' : 'active',
  };
}

/** Fields merge one by one, so the completed days take precedence over the stored status. */
function resolveStatus(storedStatus, isEveryDayCompleted) {
  if (isEveryDayCompleted) {
    return 'completed';
  }
  return storedStatus === 'left' ? 'left' : 'active';
}

/**
 * Returns the progress on `today`. `dayIndex` is the day completed today, or
 * else the first incomplete one: it advances by completions, not by dates.
 */
export function getProgress(enrollment, today) {
  const {tasks, startDate, completionDates = {}} = enrollment;
  const dates = tasks.map((_, index) => completionDates[index] ?? null);
  const completedCount = dates.filter(Boolean).length;
  const status = resolveStatus(
    enrollment.status,
    completedCount === tasks.length,
  );
  const isDoneToday = dates.includes(today);

  return {
    status,
    dates,
    completedCount,
    dayCount: tasks.length,
    dayIndex: isDoneToday ? dates.lastIndexOf(today) : dates.indexOf(null),
    isDoneToday,
    hasTaskToday:
      status === 'active' || (status === 'completed' && isDoneToday),
    hasMissedYesterday:
      status === 'active' &&
      !isDoneToday &&
      startDate < today &&
      !dates.includes(addDays(today, -1)),
  };
}

/** Returns the latest attempt at each challenge, earliest `startDate` first. */
export function listLatestAttempts(enrollments) {
  const latestByChallengeId = new Map(
    [...enrollments]
      .sort((first, second) => first.attemptNumber - second.attemptNumber)
      .map((enrollment) => [enrollment.challengeId, enrollment]),
  );
  return [...latestByChallengeId.values()].sort((first, second) =>
    first.startDate + first.id < second.startDate + second.id ? -1 : 1,
  );
}
