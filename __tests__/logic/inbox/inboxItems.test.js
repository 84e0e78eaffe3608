import {
  describeInboxItem,
  listInboxItems,
} from '../../../logic/inbox/inboxItems';

const INBOX = {
  notifications: [
    {actorId: 'ana', createdAt: 10},
    {actorId: 'ben', createdAt: 20},
  ],
  hiddenUserIds: new Set(),
  readAt: 10,
};

test('items after readAt are unread and come first', () => {
  expect(listInboxItems(INBOX)).toMatchObject([
    {actorId: 'ben', isUnread: true},
    {actorId: 'ana', isUnread: false},
  ]);
});

test('items of a hidden member are omitted', () => {
  expect(
    listInboxItems({...INBOX, hiddenUserIds: new Set(['ben'])}),
  ).toMatchObject([{actorId: 'ana'}]);
});

test('an unknown type gets a general sentence', () => {
  expect(describeInboxItem({feature: 'events', type: 'invited'}, 'Ana')).toBe(
    'There is something new for you',
  );
});
