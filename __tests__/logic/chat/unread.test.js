import {listMessageItems} from '../../../logic/chat/inboxItems';
import {describeUnreadCount} from '../../../logic/chat/messageText';
import {summarizeConversations} from '../../../logic/chat/unread';

const recentMessages = [
  {authorId: 'joy', createdAt: 10},
  {authorId: 'ana', createdAt: 20},
  {authorId: 'joy', createdAt: 30},
  {authorId: 'eli', createdAt: 40},
];

function summarizeConversation({id = 'group1', ...options} = {}) {
  return summarizeConversations({
    conversations: [{id, recentMessages}],
    markers: [],
    groups: [{id: 'group1', joinedAt: 0}],
    hiddenUserIds: new Set(),
    userId: 'ana',
    ...options,
  })[0];
}

test.each([
  ['own messages', {}, 3],
  [
    'messages up to the read marker',
    {markers: [{id: 'group1', readAt: 30}]},
    1,
  ],
  ['messages from before joining', {groups: [{id: 'group1', joinedAt: 15}]}, 2],
  ['messages of a hidden author', {hiddenUserIds: new Set(['joy'])}, 1],
])('unreadCount excludes %s', (_description, options, expectedCount) => {
  expect(summarizeConversation(options).unreadCount).toBe(expectedCount);
});

test('lastMessage skips a hidden author', () => {
  expect(
    summarizeConversation({hiddenUserIds: new Set(['eli'])}).lastMessage
      .authorId,
  ).toBe('joy');
});

test('a direct conversation with a hidden user is omitted', () => {
  expect(
    summarizeConversation({id: 'ana_joy', hiddenUserIds: new Set(['joy'])}),
  ).toBeUndefined();
});

test('the conversation of a former group is omitted', () => {
  expect(summarizeConversation({groups: []})).toBeUndefined();
});

test('a muted conversation keeps its count but has no inbox item', () => {
  const summary = summarizeConversation({
    markers: [{id: 'group1', isMuted: true}],
  });

  expect(summary.unreadCount).toBe(3);
  expect(listMessageItems([summary])).toEqual([]);
});

test.each([
  [1, '1 new message'],
  [9, '9 new messages'],
  [10, '9+ new messages'],
])('describeUnreadCount(%i) is %s', (unreadCount, expectedText) => {
  expect(describeUnreadCount(unreadCount)).toBe(expectedText);
});
