import {MINUTE_MS} from '@streamside/functions/domain/durations';

/** A write can commit this long after one that has a later `updatedAt`. */
export const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/**
 * `time` is the latest `updatedAt` saved, and `advancedAt` the device's time
 * when it was. `isComplete` means that the first pull has finished, and
 * `isSettled` that no write up to `time` can still arrive.
 */
export const INITIAL_CURSOR = {
  time: 0,
  advancedAt: 0,
  isComplete: false,
  isSettled: true,
};

/** Returns the cursor after a server snapshot at `position`, or `cursor` itself if unchanged. */
export function advanceCursor(cursor, position, now) {
  const isComplete = cursor.isComplete || position.isComplete;
  if (position.time > cursor.time) {
    return {time: position.time, advancedAt: now, isComplete, isSettled: false};
  }
  const isSettled =
    cursor.isSettled ||
    (position.isComplete && now - cursor.advancedAt >= CURSOR_OVERLAP_MS);
  return isComplete === cursor.isComplete && isSettled === cursor.isSettled
    ? cursor
    : {...cursor, isComplete, isSettled};
}

/** Returns the `updatedAt` after which a listener must read. */
export function getStartTime({time, isSettled}) {
  // Server times have microseconds, which a fractional `time` can round down.
  return isSettled ? Math.ceil(time) : time - CURSOR_OVERLAP_MS;
}
