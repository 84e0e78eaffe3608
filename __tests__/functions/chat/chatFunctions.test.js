import {RECENT_MESSAGE_COUNT} from '@streamside/functions/domain/chat';

import {createTestGroup, createTestId} from '../../../dev/seed/groups.mjs';
import {
  createNumberedMessages,
  writeMessages,
} from '../../../dev/seed/messages.mjs';
import {rebuildConversationSummary} from '../../../functions/chat/rebuildConversationSummary';
import {removeMessage} from '../../../functions/chat/removeMessage';
import {getMediaReference} from '../../../functions/media/mediaRecords';
import {MEDIA_SCOPES} from '../../../functions/media/scopes';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const firestore = createIsolatedFirestore();

async function createConversation(
  messages = [{authorId: 'author', text: 'Hello'}],
) {
  const {id} = await createTestGroup({
    firestore,
    hostId: 'host',
    cohostIds: ['cohost'],
    memberIds: ['author', 'member'],
  });
  await writeMessages({firestore, conversationId: id, messages, now: 1000});
  return id;
}

async function readConversationDocument(path) {
  return (await firestore.doc(`conversations/${path}`).get()).data();
}

function removeAs(userId, conversationId, messageId = 'message0') {
  return removeMessage({firestore, userId, input: {conversationId, messageId}});
}

describe('rebuildConversationSummary', () => {
  test('keeps only the newest messages', async () => {
    const conversationId = await createConversation(
      createNumberedMessages({authorIds: ['author'], messageCount: 12}),
    );

    const {lastMessageAt, recentMessages} =
      await readConversationDocument(conversationId);

    expect(lastMessageAt).toBe(1011);
    expect(recentMessages).toHaveLength(RECENT_MESSAGE_COUNT);
    expect(recentMessages.at(-1).text).toBe('Message 12');
  });

  test('does not recreate a deleted conversation', async () => {
    await rebuildConversationSummary({firestore, conversationId: 'closed'});

    expect(await readConversationDocument('closed')).toBeUndefined();
  });
});

describe('removeMessage', () => {
  test.each([
    ['author', 'author'],
    ['host', 'moderator'],
    ['cohost', 'moderator'],
  ])(
    'by %s leaves a tombstone with removedBy %s',
    async (userId, removedBy) => {
      const conversationId = await createConversation();

      await removeAs(userId, conversationId);

      expect(
        await readConversationDocument(`${conversationId}/messages/message0`),
      ).toMatchObject({text: '', removedBy});
    },
  );

  test('removes the excerpt from the conversation', async () => {
    const conversationId = await createConversation();

    await removeAs('author', conversationId);

    expect(
      (await readConversationDocument(conversationId)).recentMessages,
    ).toEqual([]);
  });

  test('keeps removedBy when repeated', async () => {
    const conversationId = await createConversation();
    await removeAs('host', conversationId);

    await removeAs('author', conversationId);

    expect(
      await readConversationDocument(`${conversationId}/messages/message0`),
    ).toMatchObject({removedBy: 'moderator'});
  });

  test.each([
    ['conversation', 'removed'],
    ['private', 'stored'],
  ])(
    'leaves a file of scope %s with status %s',
    async (type, expectedStatus) => {
      const storagePath = `author/${createTestId()}.jpg`;
      const conversationId = await createConversation([
        {authorId: 'author', attachment: {kind: 'image', storagePath}},
      ]);
      const file = getMediaReference(firestore, storagePath);
      await file.set({
        status: 'stored',
        scope: type === 'private' ? {type} : {type, id: conversationId},
      });

      await removeAs('host', conversationId);

      expect((await file.get()).get('status')).toBe(expectedStatus);
    },
  );

  test.each([
    ['member', 'message0', 'role-required'],
    ['stranger', 'message0', 'not-a-member'],
    ['host', 'absent', 'message-not-found'],
  ])('refuses %s for %s with %s', async (userId, messageId, reason) => {
    const conversationId = await createConversation();

    await expect(
      removeAs(userId, conversationId, messageId),
    ).rejects.toMatchObject({details: {reason}});
  });

  test('refuses the recipient of a direct message', async () => {
    await writeMessages({
      firestore,
      conversationId: 'ana_joy',
      messages: [{authorId: 'ana', text: 'Hello'}],
    });

    await expect(removeAs('joy', 'ana_joy')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe.each(['canRead', 'canWrite'])(
  '%s of the media scope conversation',
  (checkName) => {
    test.each([
      ['member', true],
      ['stranger', false],
    ])('for %s is %s', async (userId, expected) => {
      const media = {scope: {id: await createConversation()}};

      expect(
        await MEDIA_SCOPES.conversation[checkName]({firestore, userId, media}),
      ).toBe(expected);
    });
  },
);
