import {getPairId} from '../../../functions/domain/friends';
import {
  acceptFriendship,
  MAX_REQUESTS_PER_HOUR,
  removeFriendship,
  requestFriendship,
} from '../../../functions/friends/friendRequests';
import {
  listFriendIds,
  readFriendship,
} from '../../../functions/friends/relationships';
import {
  callHandler,
  expectRefusal,
  firestore,
  listNotifications,
  readDocument,
} from '../../support/handlers';
import {createPerson, fillRateLimit} from '../../support/people';

let senderId;
let recipientId;
let conversationPath;

function sendRequest(overrides) {
  return callHandler(requestFriendship, senderId, {
    otherId: recipientId,
    kind: 'friend',
    ...overrides,
  });
}

function acceptRequest() {
  return callHandler(acceptFriendship, recipientId, {otherId: senderId});
}

async function requestAndAcceptFriendship() {
  await sendRequest();
  await acceptRequest();
}

function removeAsSender() {
  return callHandler(removeFriendship, senderId, {otherId: recipientId});
}

beforeEach(async () => {
  [senderId, recipientId] = await Promise.all([createPerson(), createPerson()]);
  conversationPath = `conversations/${getPairId(senderId, recipientId)}`;
});

describe('requestFriendship', () => {
  test.each(['friend', 'mentor', 'accountability'])(
    'notifies the recipient of a %s request',
    async (kind) => {
      await sendRequest({kind});

      expect(await listNotifications(recipientId)).toMatchObject([
        {type: `${kind}Request`, actorId: senderId},
      ]);
    },
  );

  test('makes no friend before acceptance', async () => {
    await sendRequest();

    expect(await listFriendIds({firestore, userId: senderId})).toEqual([]);
  });

  test('leaves an accepted friendship in place when repeated', async () => {
    await requestAndAcceptFriendship();

    await sendRequest();

    expect(await listFriendIds({firestore, userId: senderId})).toEqual([
      recipientId,
    ]);
  });

  test('refuses a request that crosses one from the other member', async () => {
    await callHandler(requestFriendship, recipientId, {
      otherId: senderId,
      kind: 'mentor',
    });

    await expectRefusal(sendRequest(), 'request-received');
  });

  test('refuses a request to oneself', () =>
    expectRefusal(sendRequest({otherId: senderId}), 'person-unavailable'));

  test('refuses an unknown recipient', () =>
    expectRefusal(sendRequest({otherId: 'unknown'}), 'person-unavailable'));

  test('refuses a caller without a profile', () =>
    expectRefusal(
      callHandler(requestFriendship, 'unknown', {
        otherId: recipientId,
        kind: 'friend',
      }),
      'profile-required',
    ));

  test('is rate-limited', async () => {
    await fillRateLimit(senderId, 'requestFriendship', MAX_REQUESTS_PER_HOUR);

    await expectRefusal(sendRequest(), 'rate-limited');
  });
});

describe('acceptFriendship', () => {
  test('creates the conversation', async () => {
    await requestAndAcceptFriendship();

    expect(await readDocument(conversationPath)).toMatchObject({
      kind: 'dm',
      participantIds: [senderId, recipientId].sort(),
    });
  });

  test('notifies the sender once when repeated', async () => {
    await requestAndAcceptFriendship();

    await acceptRequest();

    expect(await listNotifications(senderId)).toMatchObject([
      {type: 'accepted'},
    ]);
  });

  test('keeps the conversation of an earlier friendship', async () => {
    await requestAndAcceptFriendship();
    await firestore.doc(conversationPath).update({lastMessageAt: 5});
    await removeAsSender();

    await requestAndAcceptFriendship();

    expect(await readDocument(conversationPath)).toMatchObject({
      lastMessageAt: 5,
      participantIds: [senderId, recipientId].sort(),
    });
  });

  test('refuses the sender of the request', async () => {
    await sendRequest();

    await expectRefusal(
      callHandler(acceptFriendship, senderId, {otherId: recipientId}),
      'request-not-found',
    );
  });

  test('refuses without a request', () =>
    expectRefusal(acceptRequest(), 'request-not-found'));
});

describe('removeFriendship', () => {
  test('declining deletes the request', async () => {
    await sendRequest();

    await callHandler(removeFriendship, recipientId, {otherId: senderId});

    expect(
      await readFriendship({firestore, userId: senderId, otherId: recipientId}),
    ).toBeNull();
  });

  test('cancelling withdraws the notification', async () => {
    await sendRequest();

    await removeAsSender();

    expect(await listNotifications(recipientId)).toEqual([]);
  });

  test('a request after a cancelled one notifies again', async () => {
    await sendRequest();
    await removeAsSender();

    await sendRequest();

    expect(await listNotifications(recipientId)).toHaveLength(1);
  });

  test('removing a friend ends access to the conversation', async () => {
    await requestAndAcceptFriendship();

    await removeAsSender();

    expect((await readDocument(conversationPath)).participantIds).toEqual([]);
  });
});
