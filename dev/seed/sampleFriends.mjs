import {HOUR_MS} from '@streamside/functions/domain/durations';

import {updateFriendshipNotifications} from '../../functions/friends/updateFriendshipNotifications.js';
import {adminFirestore} from './admin.mjs';
import {createTestFriendship} from './profiles.mjs';
import {writeSampleDirectMessages} from './sampleMessages.mjs';

/** Members of the sample group. The sample member sent each request, except the pending one. */
const FRIENDSHIPS = [
  {friendId: 'sampleMiriam', kind: 'friend', ageHours: 900},
  {friendId: 'sampleRuth', kind: 'mentor', ageHours: 400},
  {friendId: 'sampleDaniel', kind: 'accountability', ageHours: 200},
  {friendId: 'sampleJose', kind: 'friend', ageHours: 30},
  {friendId: 'sampleCaleb', kind: 'friend', status: 'pending', ageHours: 1},
];

export async function seedSampleFriends({userId, now}) {
  for (const {friendId, kind, status, ageHours} of FRIENDSHIPS) {
    const userIds =
      status === 'pending' ? [friendId, userId] : [userId, friendId];
    const [senderId, recipientId] = userIds;
    await createTestFriendship({
      userId: senderId,
      otherId: recipientId,
      kind,
      status,
    });
    await updateFriendshipNotifications({
      firestore: adminFirestore,
      userIds,
      now: now - ageHours * HOUR_MS,
    });
  }
  await writeSampleDirectMessages({userId, friendId: 'sampleDaniel', now});
}
