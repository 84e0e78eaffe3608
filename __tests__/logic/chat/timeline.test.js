import {MINUTE_MS} from '@streamside/functions/domain/durations';

import {splitDraft} from '../../../logic/chat/draft';
import {
  appendLocalMessages,
  buildTimeline,
  mergeMessages,
} from '../../../logic/chat/timeline';

// 23:00 in Chicago.
const START_TIME = Date.parse('2027-01-22T05:00:00Z');

function createMessage(minute, fields) {
  return {
    id: `m${minute}`,
    authorId: 'joy',
    createdAt: START_TIME + minute * MINUTE_MS,
    ...fields,
  };
}

function buildRows(messages, options) {
  return buildTimeline({
    messages,
    hasOlder: false,
    hiddenUserIds: new Set(),
    userId: 'ana',
    readAt: Infinity,
    unreadUntil: Infinity,
    timeZone: 'America/Chicago',
    ...options,
  });
}

function listKeys(rows) {
  return rows.map(({key}) => key);
}

describe('buildTimeline', () => {
  test('separates days at local midnight', () => {
    const rows = buildRows([createMessage(59), createMessage(60)]);

    expect(listKeys(rows)).toEqual(['2027-01-21', 'm59', '2027-01-22', 'm60']);
  });

  test('starts a run after five minutes or a change of author', () => {
    const [, ...rows] = buildRows([
      createMessage(0),
      createMessage(5),
      createMessage(11),
      createMessage(12, {authorId: 'ana'}),
    ]);

    expect(rows.map(({isRunStart}) => isRunStart)).toEqual([
      true,
      false,
      true,
      true,
    ]);
    expect(rows.map(({isRunEnd}) => isRunEnd)).toEqual([
      false,
      true,
      true,
      true,
    ]);
  });

  test('puts the unread row after the last read message', () => {
    const rows = buildRows([createMessage(0), createMessage(1)], {
      readAt: START_TIME,
    });

    expect(listKeys(rows)).toEqual(['2027-01-21', 'm0', 'unread', 'm1']);
  });

  test.each([
    ['an own message', {authorId: 'ana'}, {}],
    ['a removed message', {removedBy: 'author'}, {}],
    ['a message that arrives while the chat is open', {}, {unreadUntil: 0}],
    ['a page that may not hold the first unread message', {}, {hasOlder: true}],
  ])('has no unread row for %s', (_description, fields, options) => {
    const rows = buildRows([createMessage(0, fields)], {readAt: 0, ...options});

    expect(listKeys(rows)).not.toContain('unread');
  });

  test('has no row for a hidden author', () => {
    expect(
      buildRows([createMessage(0)], {
        readAt: 0,
        hiddenUserIds: new Set(['joy']),
      }),
    ).toEqual([]);
  });

  test('marks the message of a hidden author for a moderator, without an unread row', () => {
    expect(
      buildRows([createMessage(0)], {
        role: 'cohost',
        readAt: 0,
        hiddenUserIds: new Set(['joy']),
      }),
    ).toMatchObject([{type: 'day'}, {message: {isHidden: true}}]);
  });

  test('has no row for the removed message of a hidden author', () => {
    expect(
      buildRows([createMessage(0, {removedBy: 'moderator'})], {
        role: 'host',
        hiddenUserIds: new Set(['joy']),
      }),
    ).toEqual([]);
  });
});

test('mergeMessages replaces by ID and sorts by time', () => {
  const tombstone = createMessage(2, {removedBy: 'author'});

  expect(
    mergeMessages([createMessage(2)], [tombstone, createMessage(1)]),
  ).toEqual([createMessage(1), tombstone]);
});

test('appendLocalMessages omits a message that the server has', () => {
  expect(
    appendLocalMessages(
      [createMessage(1)],
      [createMessage(1, {status: 'failed'})],
    ),
  ).toEqual([createMessage(1)]);
});

test('appendLocalMessages corrects a slow device clock', () => {
  const [serverMessage, localMessage] = appendLocalMessages(
    [createMessage(9)],
    [createMessage(1)],
  );

  expect(localMessage.createdAt).toBe(serverMessage.createdAt);
});

test('splitDraft gives the trimmed text and the reply to the first attachment', () => {
  const attachments = [{id: 'first'}, {id: 'second'}];

  expect(splitDraft({text: ' Look\n', attachments, replyToId: 'm1'})).toEqual([
    {text: 'Look', attachment: attachments[0], replyToId: 'm1'},
    {text: '', attachment: attachments[1], replyToId: null},
  ]);
});
