import {MINUTE_MS} from '@streamside/functions/domain/durations';

import {
  computeSyncRange,
  FULL_RANGE,
  replaceRange,
} from '../../../logic/chat/conversationRange';

const RECENT = {id: 'recent', lastMessageAt: 60 * MINUTE_MS};
const OLD = {id: 'old', lastMessageAt: 10 * MINUTE_MS};
const RECENT_RANGE = {startTime: 55 * MINUTE_MS, exactTimes: []};
const conversations = [RECENT, OLD];

describe('computeSyncRange', () => {
  test('is the full range for an empty cache', () => {
    expect(computeSyncRange({conversations: [], summaries: []})).toEqual(
      FULL_RANGE,
    );
  });

  test('excludes an old conversation that is read', () => {
    const summaries = [{id: 'old', unreadCount: 0}];

    expect(computeSyncRange({conversations, summaries})).toEqual(RECENT_RANGE);
  });

  test.each([
    ['is unread', [{id: 'old', unreadCount: 1}]],
    ['has no summary', []],
  ])('includes an old conversation that %s', (_description, summaries) => {
    expect(computeSyncRange({conversations, summaries}).exactTimes).toEqual([
      OLD.lastMessageAt,
    ]);
  });

  test('is the full range when the unread conversations exceed one query', () => {
    const unreadConversations = Array.from({length: 30}, (_, index) => ({
      id: `unread${index}`,
      lastMessageAt: index + 1,
    }));

    expect(
      computeSyncRange({
        conversations: [RECENT, ...unreadConversations],
        summaries: [],
      }),
    ).toEqual(FULL_RANGE);
  });
});

describe('replaceRange', () => {
  test('removes only conversations in the range', () => {
    expect(
      replaceRange({conversations, range: RECENT_RANGE, results: []}),
    ).toEqual([OLD]);
  });

  test('removes a conversation in exactTimes that the results lack', () => {
    const range = {...RECENT_RANGE, exactTimes: [OLD.lastMessageAt]};

    expect(replaceRange({conversations, range, results: [RECENT]})).toEqual([
      RECENT,
    ]);
  });

  test('replaces an old conversation that has a new message', () => {
    const results = [{...OLD, lastMessageAt: 70 * MINUTE_MS}, RECENT];

    expect(replaceRange({conversations, range: RECENT_RANGE, results})).toEqual(
      results,
    );
  });
});
