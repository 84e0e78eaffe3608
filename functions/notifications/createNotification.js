import {FieldValue} from 'firebase-admin/firestore';

import {createHashId} from '../documents/createHashId.js';
import {listHiddenUserIds} from '../friends/relationships.js';

function isWritable(snapshot) {
  return !snapshot.get('createdAt') && !snapshot.get('isExpired');
}

/**
 * Adds an item to the inbox of each of `recipientIds`, except the actor and those
 * hidden from the actor. Its text is `<feature>.inbox.<type>`, filled from
 * `values` and the actor's `name`; `preview` quotes a member, and `path` is the
 * deep link of a tap. Repeating a `feature`, `type`, `actorId` and `sourceId`
 * has no effect, unless the item was withdrawn.
 */
export async function createNotification({
  firestore,
  recipientIds,
  actorId = null,
  feature,
  type,
  sourceId,
  path,
  values = {},
  preview = '',
  now,
}) {
  const excludedIds = actorId
    ? [actorId, ...(await listHiddenUserIds({firestore, userId: actorId}))]
    : [];
  // A tombstone keeps its ID, which therefore must not name a member.
  const id = createHashId(JSON.stringify([feature, type, actorId, sourceId]));
  const references = [...new Set(recipientIds)]
    .filter((recipientId) => !excludedIds.includes(recipientId))
    .map((recipientId) =>
      firestore.doc(`users/${recipientId}/notifications/${id}`),
    );
  if (references.length === 0) {
    return;
  }
  const batch = firestore.batch();
  for (const {ref} of (await firestore.getAll(...references)).filter(
    isWritable,
  )) {
    batch.set(ref, {
      feature,
      type,
      actorId,
      sourceId,
      path,
      values,
      preview,
      createdAt: now,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
