import {getCommitId} from '@streamside/functions/domain/prayerCommits';

export const DEFAULT_REQUEST_COUNT = 5;
export const MAX_REQUEST_COUNT = 50;
/** 0 turns the timer off. */
export const TIMER_MINUTES = [0, 3, 5, 10, 20];

/** Returns the `count` least recently prayed `requests`. Those never prayed for come first, oldest first. */
export function selectGuidedRequests({requests, commits, count}) {
  const timesByCommitId = new Map(
    commits.map(({id, lastPrayedAt}) => [id, lastPrayedAt]),
  );
  return requests
    .map((request) => ({
      request,
      lastPrayedAt: timesByCommitId.get(getCommitId(request)) ?? 0,
    }))
    .sort(
      (first, second) =>
        first.lastPrayedAt - second.lastPrayedAt ||
        first.request.createdAt - second.request.createdAt,
    )
    .slice(0, count)
    .map(({request}) => request);
}

export function countRemainingSeconds({endTime, now}) {
  return Math.max(0, Math.round((endTime - now) / 1000));
}
