import {MINUTE_MS} from '@streamside/functions/domain/durations';

/** A write can commit this long after its `updatedAt`. */
export const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/**
 * `time` is the latest `updatedAt` saved. `isComplete` means that the first pull
 * has finished, and `isSettled` that no write up to `time` can still arrive.
 */
export const INITIAL_CURSOR = {time: 0, isComplete: false, isSettled: true};

/** Returns whether every write up to `time` had committed by `minReadTime`, both in the server's time. */
export function isOverlapOver(time, minReadTime) {
  return minReadTime - time >= CURSOR_OVERLAP_MS;
}

/** Returns the cursor after a server snapshot at `position`, or `cursor` itself if unchanged. */
export function advanceCursor(cursor, position) {
  const time = Math.max(cursor.time, position.time);
  const isComplete = cursor.isComplete || position.isComplete;
  const isSettled =
    (cursor.isSettled && time === cursor.time) ||
    (position.isComplete && isOverlapOver(time, position.minReadTime));
  const isUnchanged =
    time === cursor.time &&
    isComplete === cursor.isComplete &&
    isSettled === cursor.isSettled;
  return isUnchanged ? cursor : {time, isComplete, isSettled};
}

/** Returns the `updatedAt` after which a listener must read. */
export function getStartTime({time, isSettled}) {
  // Server times have microseconds, which a fractional `time` can round down.
  return isSettled ? Math.ceil(time) : time - CURSOR_OVERLAP_MS;
}
