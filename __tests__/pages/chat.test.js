import {MAX_MESSAGE_LENGTH} from '@streamside/functions/domain/chat';
import {act, screen, waitFor} from '@testing-library/react-native';

import {runBackgroundFetch} from '../../data/notifications/runBackgroundFetch';
import {createDirectChat, createGroupChat} from '../../dev/seed/chats.mjs';
import {createTestGroup} from '../../dev/seed/groups.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {readMessages, writeMessages} from '../../dev/seed/messages.mjs';
import {createTestBlock} from '../../dev/seed/profiles.mjs';
import {fillField, pressButton} from '../support/accountActions';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

function openChat({ana, conversationId}) {
  return renderApp({member: ana, path: `messages/${conversationId}`});
}

test('Send stores the trimmed text and clears the input', async () => {
  const chat = await createGroupChat();
  await openChat(chat);

  await fillField('Message', ' Hello\n');
  await pressButton('Send');

  await waitFor(async () =>
    expect(await readMessages(chat.conversationId)).toMatchObject([
      {text: 'Hello'},
    ]),
  );
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('text over the limit is kept but cannot be sent', async () => {
  await openChat(await createGroupChat());

  await fillField('Message', 'a'.repeat(MAX_MESSAGE_LENGTH + 3));

  expect(
    await screen.findByText('This message is 3 characters too long.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('a failed write of cachedConversations is reported without a snackbar', async () => {
  const member = await createMember();
  const services = createTestServices();
  const storage = services.openStorage(`account-${member.uid}`);
  const {setMany} = storage;
  const error = new Error('ENOSPC');
  storage.setMany = (entries) =>
    Object.keys(entries).some((key) => key.includes('cachedConversations'))
      ? Promise.reject(error)
      : setMany(entries);

  await renderApp({member, services});

  await waitFor(() => expect(services.crashReporter.errors).toContain(error));
  expect(screen.queryByTestId('snackbar')).toBeNull();
});

describe.each([
  ['the blocker', 'ana', 'miriam'],
  ['the blocked member', 'miriam', 'ana'],
])('for %s', (_viewer, blockerName, blockedName) => {
  async function openBlockedChat(chat) {
    await writeMessages({
      conversationId: chat.conversationId,
      messages: [
        {authorId: chat.miriam.uid, text: 'Hidden words'},
        {authorId: chat.ana.uid, text: 'A reply', replyToId: 'message0'},
      ],
    });
    await createTestBlock({
      userId: chat[blockerName].uid,
      otherId: chat[blockedName].uid,
    });
    await openChat(chat);
  }

  test('a group chat hides the messages of the other, also in quotations', async () => {
    await openBlockedChat(await createGroupChat());

    await screen.findByText('A reply');

    expect(screen.queryByText('Hidden words')).toBeNull();
  });

  test('the direct chat is unavailable', async () => {
    await openBlockedChat(await createDirectChat());

    expect(
      await screen.findByText('This chat isn’t available'),
    ).toBeOnTheScreen();
  });
});

describe('PushService.onMessage', () => {
  function sendGreeting({miriam, conversationId}) {
    return writeMessages({
      conversationId,
      messages: [{authorId: miriam.uid, text: 'Hello'}],
    });
  }

  test('receives a new message without its text', async () => {
    const chat = await createDirectChat();
    const {push} = await renderApp({member: chat.ana});
    await screen.findByTestId('today.page');
    const listener = jest.fn();
    push.onMessage(listener);

    await act(() => sendGreeting(chat));

    await waitFor(() =>
      expect(listener.mock.calls).toMatchObject([
        [
          {
            body: 'Miriam sent you a message',
            path: `messages/${chat.conversationId}`,
          },
        ],
      ]),
    );
  });

  test('receives a message on background fetch after the app closed', async () => {
    const chat = await createDirectChat();
    const services = await openChat(chat);
    await screen.findByText('No messages yet');
    await act(async () => screen.unmount());
    const listener = jest.fn();
    services.push.onMessage(listener);
    await sendGreeting(chat);

    await runBackgroundFetch(services);

    expect(listener.mock.calls).toMatchObject([
      [{body: 'Miriam sent you a message'}],
    ]);
  });

  test('receives nothing for the chat that is open', async () => {
    const chat = await createDirectChat();
    const group = await createTestGroup({
      hostId: chat.ana.uid,
      memberIds: [chat.miriam.uid],
    });
    const {push} = await openChat(chat);
    await screen.findByText('No messages yet');
    const listener = jest.fn();
    push.onMessage(listener);

    await act(() => sendGreeting(chat));
    await act(() => sendGreeting({...chat, conversationId: group.id}));

    await waitFor(() =>
      expect(listener.mock.calls).toMatchObject([
        [{path: `messages/${group.id}`}],
      ]),
    );
  });
});
