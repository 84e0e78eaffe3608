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

/** Returns whether the snapshot at `position` follows the overlap, by the device's clock or the server's. */
function isOverlapOver(cursor, position, now) {
  return (
    position.isComplete &&
    (now - cursor.advancedAt >= CURSOR_OVERLAP_MS ||
      position.minReadTime - cursor.time >= CURSOR_OVERLAP_MS)
  );
}

/** Returns the cursor after a server snapshot at `position`, or `cursor` itself if unchanged. */
export function advanceCursor(cursor, position, now) {
  const movedCursor =
    position.time > cursor.time
      ? {...cursor, time: position.time, advancedAt: now, isSettled: false}
      : cursor;
  const isComplete = cursor.isComplete || position.isComplete;
  const isSettled =
    movedCursor.isSettled || isOverlapOver(movedCursor, position, now);
  return isComplete === movedCursor.isComplete &&
    isSettled === movedCursor.isSettled
    ? movedCursor
    : {...movedCursor, isComplete, isSettled};
}

/** Returns the `updatedAt` after which a listener must read. */
export function getStartTime({time, isSettled}) {
  // Server times have microseconds, which a fractional `time` can round down.
  return isSettled ? Math.ceil(time) : time - CURSOR_OVERLAP_MS;
}
