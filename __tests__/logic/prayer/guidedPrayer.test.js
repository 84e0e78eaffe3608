import {getCommitId} from '@streamside/functions/domain/prayerCommits';

import {createPrayerRecords} from '../../../dev/seed/prayerRecords.mjs';
import {formatDuration} from '../../../logic/media/duration';
import {
  countRemainingSeconds,
  selectGuidedRequests,
} from '../../../logic/prayer/guidedPrayer';

function createList(definitions) {
  const records = createPrayerRecords({userId: 'ana', now: 1000}, definitions);
  return {requests: records.prayerRequests, commits: records.prayerCommits};
}

function selectIds(options) {
  return selectGuidedRequests(options).map(({id}) => id);
}

test('a request never prayed for precedes the least recently prayed', () => {
  const list = createList([{lastPrayedAt: 20}, {lastPrayedAt: 10}, {}]);

  expect(selectIds({...list, count: 2})).toEqual(['request3', 'request2']);
});

test('40 sessions of 5 cover a list of 200', () => {
  const {requests, commits} = createList(Array(200).fill({}));

  for (let time = 1; time <= 40; time += 1) {
    for (const request of selectGuidedRequests({requests, commits, count: 5})) {
      commits.push({id: getCommitId(request), lastPrayedAt: time});
    }
  }

  expect(new Set(commits.map(({id}) => id)).size).toBe(200);
});

test('a commit to the same request ID of another owner is ignored', () => {
  const {requests} = createList([{createdAt: 1}, {createdAt: 2}]);
  const commits = [{id: 'friend_request1', lastPrayedAt: 10}];

  expect(selectIds({requests, commits, count: 1})).toEqual(['request1']);
});

test.each([
  [220_000, '3:40'],
  [5000, '0:05'],
  [-60_000, '0:00'],
])('%i ms before the end, the countdown is %s', (endTime, expected) => {
  expect(formatDuration(countRemainingSeconds({endTime, now: 0}))).toBe(
    expected,
  );
});
