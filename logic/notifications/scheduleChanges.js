import {DAY_MS} from '@streamside/functions/domain/durations';

/**
 * A daily trigger is unchanged while its UTC time of day is. iOS stores a
 * trigger as the device's wall-clock time, so `deviceTimeZone` is part of it.
 */
function getFingerprint({id, title, body, fireAt, deviceTimeZone}) {
  return JSON.stringify([id, title, body, fireAt % DAY_MS, deviceTimeZone]);
}

function subtractNotifications(notifications, others) {
  const fingerprints = new Set(others.map(getFingerprint));
  return notifications.filter(
    (notification) => !fingerprints.has(getFingerprint(notification)),
  );
}

/**
 * Returns the `obsoleteIds` to cancel and the `additions` to schedule. An elapsed
 * notification that is still pending stays, because Android delivers inexact
 * alarms late. `replacesUnchanged` schedules every upcoming notification again.
 */
export function computeScheduleChanges({
  schedule,
  pending,
  deviceTimeZone,
  replacesUnchanged,
}) {
  const addTimeZone = (notification) => ({...notification, deviceTimeZone});
  const upcoming = schedule.upcoming.map(addTimeZone);
  const elapsed = schedule.elapsed.map(addTimeZone);
  return {
    obsoleteIds: subtractNotifications(pending, [...upcoming, ...elapsed]).map(
      ({id}) => id,
    ),
    additions: replacesUnchanged
      ? upcoming
      : subtractNotifications(upcoming, pending),
  };
}
