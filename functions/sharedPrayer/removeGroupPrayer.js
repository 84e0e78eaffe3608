import {FieldValue} from 'firebase-admin/firestore';

import {MODERATOR_ROLES} from '../domain/groups.js';
import {requireRole} from '../groups/requireRole.js';
import {getSummaryReference} from './prayerReferences.js';
import {rebuildSharedPrayer} from './rebuildSharedPrayer.js';

/** Takes a request out of the caller's group for good. Its other audiences keep it. */
export async function removeGroupPrayer({
  firestore,
  userId,
  input: {groupId, ownerId, requestId},
  now,
}) {
  await requireRole({firestore, groupId, userId, roles: MODERATOR_ROLES});
  const summary = await getSummaryReference({
    firestore,
    ownerId,
    requestId,
  }).get();
  if (summary.get('groupIds')?.includes(groupId)) {
    await summary.ref.update({
      removedGroupIds: FieldValue.arrayUnion(groupId),
      updatedAt: FieldValue.serverTimestamp(),
    });
    await rebuildSharedPrayer({firestore, ownerId, requestId, now});
  }
}
