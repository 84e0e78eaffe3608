import {createDirectChat, createGroupChat} from '../dev/seed/chats.mjs';
import {createTestGroup} from '../dev/seed/groups.mjs';
import {
  createNumberedMessages,
  readMessages,
  writeMessages,
} from '../dev/seed/messages.mjs';
import {
  expect,
  goOffline,
  goOnline,
  signIn,
  signInAt,
  test,
  waitForStoredText,
} from './support';
import {
  REFUSED_COMMIT_PATTERN,
  refuseWrites,
  tapButton,
} from './support/account';
import {
  getBubble,
  getMessageInput,
  openChat,
  selectMessageAction,
  sendText,
} from './support/chat';
import {pickFixtures, waitForRecording} from './support/media';
import {navigateInApp} from './support/routes';

async function openChatWithMessage(page, text) {
  const {ana, miriam, conversationId} = await createGroupChat();
  await writeMessages({
    conversationId,
    messages: [{authorId: miriam.uid, text}],
  });
  await openChat(page, ana, conversationId);
}

test('a direct message is unread until the friend opens it', async ({
  page,
  openDevice,
}) => {
  const {ana, miriam} = await createDirectChat();
  const friendPage = await openDevice();
  await Promise.all([signIn(page, ana), signIn(friendPage, miriam)]);
  await friendPage.getByRole('tab', {name: 'More'}).tap();
  await friendPage.getByTestId('more.messages').tap();

  await navigateInApp(page, '/messages');
  await tapButton(page, 'New message');
  await page.getByRole('button', {name: 'Miriam'}).tap();
  await sendText(page, 'Coffee on Friday?');

  const badge = friendPage
    .getByTestId('conversations.page')
    .getByLabel('1 new message');
  await badge.tap();
  await expect(getBubble(friendPage, 'Coffee on Friday?')).toBeVisible();
  await expect(friendPage.getByTestId('chat.unreadSeparator')).toHaveText(
    '1 new message',
  );
  await friendPage.getByTestId('chat.page.backButton').tap();
  await expect(badge).toHaveCount(0);
});

test('an older unread conversation stays in the inbox after a restart', async ({
  page,
}) => {
  const {ana, miriam, conversationId} = await createDirectChat();
  const group = await createTestGroup({
    hostId: ana.uid,
    memberIds: [miriam.uid],
  });
  const createMessages = (id) => [
    {id, authorId: miriam.uid, text: `${id} words`},
  ];
  await writeMessages({
    conversationId,
    messages: createMessages('Older'),
    now: 1000,
  });
  await writeMessages({
    conversationId: group.id,
    messages: createMessages('Recent'),
  });
  await signInAt(page, ana, '/inbox');
  await page.getByText('Older words').waitFor();

  await page.goto('about:blank');
  await writeMessages({
    conversationId: group.id,
    messages: createMessages('Newest'),
  });
  await page.goto('/inbox');

  await expect(page.getByText('Newest words')).toBeVisible();
  await expect(page.getByText('Older words')).toBeVisible();
});

test('a photo, a video and a voice note reach a friend', async ({
  page,
  openDevice,
}) => {
  const {ana, miriam, conversationId} = await createDirectChat();
  const friendPage = await openDevice();
  await page.context().grantPermissions(['microphone']);
  await Promise.all([
    openChat(page, ana, conversationId),
    openChat(friendPage, miriam, conversationId),
  ]);

  await tapButton(page, 'Record a voice note');
  await waitForRecording(page, 2);
  await tapButton(page, 'Stop and attach');
  await tapButton(page, 'Attach');
  await pickFixtures(
    page,
    ['located.jpg', 'located.mp4'],
    'Choose from your library',
  );
  await page.getByRole('button', {name: 'Remove video'}).waitFor();
  await tapButton(page, 'Send');

  await expect(friendPage.getByTestId('attachment.image')).toHaveCount(2, {
    timeout: 60_000,
  });
  await tapButton(friendPage, 'Play voice note');
  await expect(
    friendPage.getByRole('button', {name: 'Pause voice note'}),
  ).toBeVisible();
});

test('a failed message survives a restart and is sent once on retry', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(REFUSED_COMMIT_PATTERN);
  const {ana, conversationId} = await createGroupChat();
  await openChat(page, ana, conversationId);
  const allowWrites = await refuseWrites(page);
  await sendText(page, 'On my way');
  const retryButton = page.getByRole('button', {name: 'Not sent'});
  await retryButton.waitFor();
  await allowWrites();
  await page.reload();

  await retryButton.tap();

  await expect(page.getByText(/Not sent|Sending/)).toBeHidden();
  expect(await readMessages(conversationId)).toMatchObject([
    {text: 'On my way'},
  ]);
});

test('a draft written offline survives a restart', async ({page}) => {
  await openChatWithMessage(page, 'Who can bring soup?');
  await getBubble(page, 'Who can bring soup?').waitFor();
  await goOffline(page);
  await getMessageInput(page).fill('We can');
  await expect(
    page.getByText('Your draft is kept until you reconnect.'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Send'})).toBeDisabled();
  await waitForStoredText(page, 'We can');

  await page.reload();
  await expect(getMessageInput(page)).toHaveValue('We can');
  await goOnline(page);
  await tapButton(page, 'Send');

  await expect(getBubble(page, 'We can')).toBeVisible();
});

test('the latest message stays in view when the list gets shorter', async ({
  page,
}) => {
  const {ana, miriam, conversationId} = await createGroupChat();
  await writeMessages({
    conversationId,
    messages: [
      {authorId: miriam.uid, text: 'word '.repeat(300)},
      {authorId: miriam.uid, text: 'Latest'},
    ],
  });
  await openChat(page, ana, conversationId);
  await expect(getBubble(page, 'Latest')).toBeInViewport();

  await page.setViewportSize({width: 390, height: 500});

  await expect(getBubble(page, 'Latest')).toBeInViewport();
});

test('scrolling up loads older pages', async ({page}) => {
  const {ana, miriam, conversationId} = await createGroupChat();
  await writeMessages({
    conversationId,
    messages: createNumberedMessages({
      authorIds: [miriam.uid],
      messageCount: 25,
    }),
  });
  await openChat(page, ana, conversationId);
  await expect(getBubble(page, 'Message 25')).toBeInViewport();
  await page.getByTestId('chat.list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getBubble(page, 'Message 1')).toBeInViewport({timeout: 500});
  }).toPass();

  await expect(page.getByTestId('chat.unreadSeparator')).toHaveText(
    '25 new messages',
  );
});

test('deleting an own message also clears its quotation in a reply', async ({
  page,
}) => {
  const {ana, conversationId} = await createDirectChat();
  await writeMessages({
    conversationId,
    messages: [{authorId: ana.uid, text: 'Come at five'}],
  });
  await openChat(page, ana, conversationId);
  await selectMessageAction(page, 'Come at five', 'Reply');
  await sendText(page, 'I meant six');
  const quote = page.getByTestId('chat.list').getByTestId('chat.quote');
  await expect(quote).toContainText('Come at five');

  await selectMessageAction(page, 'Come at five', 'Delete');
  await tapButton(page, 'Delete message');

  await expect(quote).toContainText('Message deleted');
  await expect(page.getByText('Come at five')).toBeHidden();
});

test('the Host removes the message of a member', async ({page}) => {
  await openChatWithMessage(page, 'Buy my course');

  await selectMessageAction(page, 'Buy my course', 'Remove from the chat');
  await tapButton(page, 'Remove message');

  await expect(page.getByText('Removed by a Host or Co-host')).toBeVisible();
  await expect(page.getByText('Buy my course')).toBeHidden();
});

test('the Host blocks the author of a message and can still remove it', async ({
  page,
}) => {
  await openChatWithMessage(page, 'Buy my course');

  await selectMessageAction(page, 'Buy my course', 'Block this person');
  await tapButton(page, 'Block');
  await expect(page.getByText('A message is hidden from you.')).toBeVisible();
  await expect(page.getByText('Buy my course')).toBeHidden();

  await tapButton(page, 'Review');
  await selectMessageAction(page, 'Buy my course', 'Remove from the chat');
  await tapButton(page, 'Remove message');

  await expect(page.getByText('No messages yet')).toBeVisible();
});
