import {sendMessage} from '../../data/chat/sendMessage';
import {createDirectChat} from '../../dev/seed/chats.mjs';
import {readMessages} from '../../dev/seed/messages.mjs';
import {createTestBlock} from '../../dev/seed/profiles.mjs';
import {createSignedInBackend} from '../support/backend';

async function sendAsAna({ana, conversationId}) {
  const {firestore} = await createSignedInBackend(ana);
  const message = {
    id: 'message1',
    authorId: ana.uid,
    text: 'Hello',
    attachment: null,
    replyToId: null,
  };
  await sendMessage(firestore, {conversationId, message});
}

test('sending a message twice stores it once', async () => {
  const chat = await createDirectChat();

  await sendAsAna(chat);
  await sendAsAna(chat);

  expect(await readMessages(chat.conversationId)).toHaveLength(1);
});

test.each([
  ['the blocker', 'ana', 'miriam'],
  ['the blocked user', 'miriam', 'ana'],
])(
  'the rules deny a direct message from %s',
  async (_sender, blockerName, blockedName) => {
    const chat = await createDirectChat();
    await createTestBlock({
      userId: chat[blockerName].uid,
      otherId: chat[blockedName].uid,
    });

    await expect(sendAsAna(chat)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);
