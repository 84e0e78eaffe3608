import {handleFriendshipChange} from '../../functions/friends/handleFriendshipChange.js';
import {adminFirestore} from './admin.mjs';
import {createMember} from './members.mjs';
import {createTestFriendship} from './profiles.mjs';

const HOUR_MS = 60 * 60 * 1000;

export const SAMPLE_FRIEND_EMAIL = 'friend@example.com';

/** The sample member sent each request, unless `isReceived`. Without a `kind` there is none. */
const PEOPLE = [
  {
    userId: 'sampleFriend',
    email: SAMPLE_FRIEND_EMAIL,
    displayName: 'José Álvarez',
    handle: 'jose_a',
    kind: 'friend',
    ageHours: 30,
  },
  {
    userId: 'sampleMentor',
    displayName: 'Ruth Okafor',
    handle: 'ruth',
    kind: 'mentor',
    ageHours: 400,
  },
  {
    userId: 'samplePartner',
    displayName: 'Hannah Kim',
    handle: 'hannahk',
    kind: 'accountability',
    ageHours: 170,
  },
  {
    userId: 'sampleRequester',
    displayName: 'Caleb Wright',
    handle: 'caleb_w',
    kind: 'friend',
    status: 'pending',
    isReceived: true,
    ageHours: 1,
  },
  {userId: 'sampleStranger', displayName: 'Lydia Chen', handle: 'lydia'},
];

/** Creates the friends of `userId`, an unanswered request, and a findable stranger. */
export async function seedSampleFriends({userId, now, timeZone}) {
  for (const person of PEOPLE) {
    const {userId: otherId, email, displayName, handle, kind, status} = person;
    await createMember({
      userId: otherId,
      email,
      user: {displayName, timeZone},
      profile: {handle, isFindable: true},
    });
    if (kind) {
      const pair = person.isReceived
        ? {userId: otherId, otherId: userId}
        : {userId, otherId};
      await createTestFriendship({...pair, kind, status});
      await handleFriendshipChange({
        firestore: adminFirestore,
        userIds: [userId, otherId],
        now: now - person.ageHours * HOUR_MS,
      });
    }
  }
}
