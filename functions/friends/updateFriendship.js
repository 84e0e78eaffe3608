import {FieldValue} from 'firebase-admin/firestore';

import {getFriendshipReference} from './relationships.js';

/** The conversation keeps its messages, but has participants only while the two are friends. */
function writeConversation(transaction, {conversation, userIds, friendship}) {
  const participantIds = friendship?.status === 'accepted' ? userIds : [];
  if (conversation.exists) {
    transaction.update(conversation.ref, {participantIds});
  } else if (participantIds.length > 0) {
    transaction.create(conversation.ref, {
      kind: 'dm',
      externalId: conversation.id,
      userIds,
      participantIds,
      lastMessageAt: null,
    });
  }
}

function getArrayChange(element, isIncluded) {
  return isIncluded
    ? FieldValue.arrayUnion(element)
    : FieldValue.arrayRemove(element);
}

/** The lists are in the user document, so that a device has them offline. */
function writeBlockLists(transaction, {user, userIds, friendship}) {
  const blockedByIds = friendship?.blockedByIds ?? [];
  const otherId = userIds.find((id) => id !== user.id);
  transaction.update(user.ref, {
    hiddenUserIds: getArrayChange(otherId, blockedByIds.length > 0),
    blockedUserIds: getArrayChange(otherId, blockedByIds.includes(user.id)),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Replaces the pair's friendship with `getFriendship(current)`, in one
 * transaction with their conversation and block lists. Null is no friendship.
 */
export function updateFriendship({firestore, userId, otherId}, getFriendship) {
  const reference = getFriendshipReference({firestore, userId, otherId});
  const userIds = [userId, otherId].sort();

  return firestore.runTransaction(async (transaction) => {
    const [snapshot, conversation, ...users] = await transaction.getAll(
      reference,
      firestore.doc(`conversations/${reference.id}`),
      ...userIds.map((id) => firestore.doc(`users/${id}`)),
    );
    const current = snapshot.data() ?? null;
    const friendship = getFriendship(current);
    if (friendship === current) {
      return;
    }
    if (friendship) {
      const [userA, userB] = userIds;
      transaction.set(reference, {...friendship, userA, userB, userIds});
    } else {
      transaction.delete(reference);
    }
    writeConversation(transaction, {conversation, userIds, friendship});
    if (current?.status === 'blocked' || friendship?.status === 'blocked') {
      for (const user of users.filter(({exists}) => exists)) {
        writeBlockLists(transaction, {user, userIds, friendship});
      }
    }
  });
}
