import {readFile} from 'node:fs/promises';
import {createChatMembers} from '../../dev/seed/chats.mjs';
import {createTestGroup} from '../../dev/seed/groups.mjs';
import {storeAttachment} from '../../dev/seed/media.mjs';
import {writeMessages} from '../../dev/seed/messages.mjs';
import {createTestFriendship} from '../../dev/seed/profiles.mjs';
import {
  writeSampleDirectMessages,
  writeSampleGroupMessages,
} from '../../dev/seed/sampleMessages.mjs';
import {getPairId} from '../../functions/domain/friends.js';
import {createFeatureCapture, goOffline, signIn, test} from '../support';
import {
  REFUSED_COMMIT_PATTERN,
  refuseWrites,
  tapButton,
} from '../support/account';
import {
  getBubble,
  getMessageInput,
  selectMessageAction,
  sendText,
} from '../support/chat';
import {pickFixtures} from '../support/media';

const captureWhenVisible = createFeatureCapture('chat');

test('group chat', async ({page}) => {
  const members = await createChatMembers(['Ana', 'Miriam', 'Daniel', 'Joy']);
  const [hostId, ...memberIds] = members.map(({uid}) => uid);
  const {id: conversationId} = await createTestGroup({
    hostId,
    memberIds,
    memberCount: 14,
    now: 1,
  });
  await writeSampleGroupMessages({
    groupId: conversationId,
    userId: hostId,
    memberIds,
    now: Date.now(),
  });
  const voiceNote = await storeAttachment(memberIds[1], {
    kind: 'audio',
    content: Buffer.from('audio'),
    scope: {type: 'conversation', id: conversationId},
    durationSec: 42,
    waveform: Array.from({length: 32}, (_, index) => 20 + ((index * 37) % 80)),
  });
  await writeMessages({
    conversationId,
    messages: [{id: 'voice', authorId: memberIds[1], attachment: voiceNote}],
  });

  await signIn(page, members[0]);
  await page.goto('/inbox');
  await captureWhenVisible(page, '3 new messages', 'inbox');
  await page.getByTestId('inbox.unreadItem').tap();
  await captureWhenVisible(page, 'Daniel', 'group');
  await tapButton(page, 'Chat options');
  await captureWhenVisible(page, 'Mute notifications', 'menu');
  await page.getByTestId('chat.menu.closeButton').tap();
  await getBubble(page, 'Perfect. Thank you, Ana.').tap();
  await captureWhenVisible(page, 'Copy text', 'actions');
  await tapButton(page, 'Remove from the chat');
  await captureWhenVisible(page, 'Remove this message?', 'remove');
  await tapButton(page, 'Cancel');
  await goOffline(page);
  await selectMessageAction(page, 'Perfect. Thank you, Ana.', 'Reply');
  await getMessageInput(page).fill(
    'Glad to. Is six o’clock a good time to drop it off?',
  );
  await captureWhenVisible(page, 'You’re offline.', 'offline');
  await page.reload();
  await captureWhenVisible(page, 'Messages appear when', 'offline-start');
});

test('direct messages', async ({page, consoleMonitor}) => {
  consoleMonitor.allowMessage(REFUSED_COMMIT_PATTERN);
  const [ana, joy, daniel] = await createChatMembers([
    'Ana',
    'Joy Adeyemi',
    'Daniel Okonkwo-Fitzgerald',
  ]);
  const conversationId = getPairId(ana.uid, daniel.uid);
  await signIn(page, ana);
  await page.goto(`/messages/${conversationId}`);
  await captureWhenVisible(page, 'This chat isn’t available', 'unavailable');
  for (const friend of [joy, daniel]) {
    await createTestFriendship({userId: ana.uid, otherId: friend.uid});
  }
  await page.goto('/messages');
  await captureWhenVisible(page, 'No messages yet', 'list-empty');
  await tapButton(page, 'New message');
  await captureWhenVisible(page, 'Joy Adeyemi', 'new-message');
  await page.getByRole('button', {name: 'Daniel'}).tap();
  await captureWhenVisible(page, 'between the two of you', 'empty');

  const photo = await storeAttachment(daniel.uid, {
    kind: 'image',
    content: await readFile('dev/seed/media/walk.jpg'),
    scope: {type: 'conversation', id: conversationId},
    width: 1200,
    height: 708,
  });
  await writeSampleDirectMessages({
    userId: ana.uid,
    friendId: joy.uid,
    now: Date.now(),
  });
  await writeMessages({
    conversationId,
    messages: [
      {
        authorId: daniel.uid,
        text: 'From this morning’s walk.',
        attachment: photo,
      },
      {authorId: daniel.uid, removedBy: 'author'},
      {
        authorId: ana.uid,
        text: 'That is Psalm 23:2 in one picture.',
        replyToId: 'message0',
      },
    ],
  });
  await refuseWrites(page);
  await sendText(page, 'Where is the trail?');
  await tapButton(page, 'Attach');
  await pickFixtures(page, ['located.jpg'], 'Choose from your library');
  await page.getByRole('button', {name: 'Remove photo'}).waitFor();
  await captureWhenVisible(page, 'Not sent', 'direct');
  await tapButton(page, 'Chat options');
  await page.getByText('Mute notifications').tap();
  await captureWhenVisible(page, 'Muted', 'direct-muted');
  await page.getByTestId('chat.page.backButton').tap();
  await captureWhenVisible(page, 'Joy Adeyemi', 'list');
});
