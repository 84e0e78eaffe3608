import {MAX_MESSAGE_LENGTH} from '@streamside/functions/domain/chat';
import {
  collection,
  getDocs,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore/lite';

import {GROUP_ID, seedGroup, testGroupAccess} from '../support/groupRules';
import {
  canWrite,
  getFirestoreAs,
  isAllowed,
  listAllowedOperations,
  OWNER_ID,
  seedDocument,
  SIGNED_OUT,
  testSyncedDocument,
} from '../support/rules';

const MESSAGE_PATH = `conversations/${GROUP_ID}/messages/message1`;
const FILE = {id: 'file1', bytes: 100, createdAt: 1};
const PHOTO = {
  ...FILE,
  kind: 'image',
  storagePath: 'member/file1.jpg',
  width: 4,
  height: 3,
};
const VIDEO = {
  ...PHOTO,
  kind: 'video',
  storagePath: 'member/file1.mp4',
  posterPath: 'member/file1.jpg',
  durationSec: 5,
};
const VOICE_NOTE = {
  ...FILE,
  kind: 'audio',
  storagePath: 'member/file1.m4a',
  durationSec: 5,
  waveform: [0, 100],
};

function createMessage(authorId, changes) {
  return {
    authorId,
    text: 'Hello',
    attachment: null,
    replyToId: null,
    createdAt: serverTimestamp(),
    ...changes,
  };
}

describe('a group conversation', () => {
  testGroupAccess({
    path: `conversations/${GROUP_ID}`,
    data: {kind: 'group', participantIds: ['host', 'cohost', 'member']},
    members: ['get'],
  });

  test.each([
    ['member', true],
    ['stranger', false],
  ])(
    'a query by %s for the conversations of member is allowed: %s',
    async (userId, expected) => {
      const conversations = query(
        collection(getFirestoreAs(userId), 'conversations'),
        where('participantIds', 'array-contains', 'member'),
      );

      expect(await isAllowed(getDocs(conversations))).toBe(expected);
    },
  );
});

test('a conversation cannot be created by a participant', async () => {
  const path = 'conversations/ana_joy';
  const data = {kind: 'dm', participantIds: ['ana', 'joy']};

  expect(await canWrite({userId: 'ana', path, data})).toBe(false);
});

describe('a group message', () => {
  async function canCreateMessage(changes, path = MESSAGE_PATH) {
    await seedGroup();
    return canWrite({
      userId: 'member',
      path,
      data: createMessage('member', changes),
    });
  }

  testGroupAccess({
    path: MESSAGE_PATH,
    data: createMessage,
    members: ['create', 'get', 'list'],
  });

  test.each([
    ['the longest text', {text: 'a'.repeat(MAX_MESSAGE_LENGTH)}],
    ['a reply', {replyToId: 'message0'}],
    ['a photo', {text: '', attachment: PHOTO}],
    ['a video', {text: '', attachment: VIDEO}],
    ['a voice note', {text: '', attachment: VOICE_NOTE}],
  ])('accepts %s', async (_description, changes) => {
    expect(await canCreateMessage(changes)).toBe(true);
  });

  test.each([
    ['another author', {authorId: 'host'}],
    ['blank text without an attachment', {text: ' '}],
    ['text over the limit', {text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1)}],
    ['a client timestamp', {createdAt: new Date(0)}],
    ['removedBy', {removedBy: 'moderator'}],
    ['a path as replyToId', {replyToId: 'a/b'}],
    [
      'the file of another user',
      {attachment: {...PHOTO, storagePath: 'host/file1.jpg'}},
    ],
    [
      'the poster of another user',
      {attachment: {...VIDEO, posterPath: 'host/file1.jpg'}},
    ],
    [
      'the video of another user',
      {attachment: {...VIDEO, storagePath: 'host/file1.mp4'}},
    ],
    [
      'an unknown attachment field',
      {attachment: {...PHOTO, url: 'https://example.com'}},
    ],
    ['an empty attachment id', {attachment: {...PHOTO, id: ''}}],
    ['text as attachment bytes', {attachment: {...PHOTO, bytes: 'text'}}],
    [
      'text as attachment createdAt',
      {attachment: {...PHOTO, createdAt: 'text'}},
    ],
    [
      'a durationSec over the limit',
      {attachment: {...VIDEO, durationSec: 301}},
    ],
    ['a photo without a width', {attachment: {...PHOTO, width: 0}}],
    ['an unknown attachment kind', {attachment: {...PHOTO, kind: 'file'}}],
    ['a photo without a height', {attachment: {...PHOTO, height: 0}}],
    [
      'a waveform that is not numeric',
      {attachment: {...VOICE_NOTE, waveform: ['loud']}},
    ],
  ])('rejects %s', async (_description, changes) => {
    expect(await canCreateMessage(changes)).toBe(false);
  });

  test('rejects an ID that removeMessage does not accept', async () => {
    expect(await canCreateMessage({}, `${MESSAGE_PATH}-a`)).toBe(false);
  });
});

describe('a direct message', () => {
  test.each([
    ['a friend', ['create', 'get', 'list'], 'ana', ['ana', 'joy']],
    ['the blocker', [], 'ana', []],
    ['the blocked user', [], 'joy', []],
    ['a stranger', [], 'stranger', ['ana', 'joy']],
    ['a signed-out client', [], SIGNED_OUT, ['ana', 'joy']],
  ])(
    '%s is allowed %j',
    async (_client, expectedOperations, userId, participantIds) => {
      await seedDocument('conversations/ana_joy', {kind: 'dm', participantIds});

      const operations = await listAllowedOperations({
        userId,
        path: 'conversations/ana_joy/messages/message1',
        data: createMessage(userId),
      });

      expect(operations).toEqual(expectedOperations);
    },
  );
});

describe('readMarkers', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/readMarkers/${GROUP_ID}`,
    fields: {peerId: null, readAt: 1, isMuted: true},
    invalidChanges: [{peerId: 1}, {readAt: 'text'}, {isMuted: 1}],
  });
});
