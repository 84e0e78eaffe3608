import {MINUTE_MS} from '@streamside/functions/domain/durations';

/**
 * A range selects the conversations whose `lastMessageAt` is after `startTime` or
 * is one of `exactTimes`.
 */
export const FULL_RANGE = {startTime: 0, exactTimes: []};

/** Firestore allows 30 disjunctions in a query, and `startTime` is one. */
const MAX_EXACT_TIME_COUNT = 29;

/** A trigger writes `lastMessageAt`, so it can commit this long after a later one. */
const OVERLAP_MS = 5 * MINUTE_MS;

/**
 * Returns the range that keeps the unread marks of the cached `conversations`
 * current: those with a new message, and those that `summaries` do not show as
 * read, whose messages may have been removed or become inaccessible.
 */
export function computeSyncRange({conversations, summaries}) {
  const latestTime = Math.max(
    0,
    ...conversations.map(({lastMessageAt}) => lastMessageAt),
  );
  const startTime = Math.max(0, latestTime - OVERLAP_MS);
  const readIds = summaries
    .filter(({unreadCount}) => unreadCount === 0)
    .map(({id}) => id);
  const exactTimes = conversations
    .filter(
      ({id, lastMessageAt}) =>
        lastMessageAt <= startTime && !readIds.includes(id),
    )
    .map(({lastMessageAt}) => lastMessageAt);
  return exactTimes.length > MAX_EXACT_TIME_COUNT
    ? FULL_RANGE
    : {startTime, exactTimes};
}

/** Replaces the `conversations` in `range` with `results`, the server's for it. Most recent first. */
export function replaceRange({conversations, range, results}) {
  const otherConversations = conversations.filter(
    ({id, lastMessageAt}) =>
      lastMessageAt <= range.startTime &&
      !range.exactTimes.includes(lastMessageAt) &&
      !results.some((result) => result.id === id),
  );
  return [...results, ...otherConversations].sort(
    (first, second) => second.lastMessageAt - first.lastMessageAt,
  );
}
