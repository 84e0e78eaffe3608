import {DAY_MS} from '@streamside/functions/domain/durations';

import {createTestGroup} from './groups.mjs';
import {createMember} from './members.mjs';
import {createTestProfile} from './profiles.mjs';
import {seedSampleFeed} from './sampleFeed.mjs';

export const SAMPLE_GROUP_ID = 'sampleGroup';
export const SAMPLE_INVITE_CODE = 'ABCD2345';

const GROUP_AGE_MS = 90 * DAY_MS;

/** The fictional members of the sample group, besides its Host. */
export const SAMPLE_PEOPLE = [
  {displayName: 'Daniel Okafor', email: 'cohost@example.com'},
  {displayName: 'Miriam Haddad', email: 'member@example.com'},
  {displayName: 'Joy Park'},
  {displayName: 'José Álvarez'},
  {displayName: 'Ruth Lindqvist'},
  {displayName: 'Samuel Boateng'},
  {displayName: 'Grace Whitfield'},
  {displayName: 'Thomas Nguyen'},
  {displayName: 'Esther Mwangi'},
  {displayName: 'Caleb Foster'},
  {displayName: 'Lydia Moreau'},
  {displayName: 'Peter Novak'},
  {displayName: 'Hannah Brooks'},
].map(({displayName, email}) => {
  const [firstName] = displayName.normalize('NFD').match(/\w+/);
  const handle = firstName.toLowerCase();
  return {
    userId: `sample${firstName}`,
    displayName,
    handle,
    email: email ?? `${handle}@example.com`,
  };
});

/** Creates the group that `hostId` hosts, its members, and its Co-host's own group with two subgroups. */
export async function seedSampleGroups({hostId, timeZone, now}) {
  await createTestProfile({userId: hostId, displayName: 'Ana', handle: 'ana'});
  for (const {userId, email, displayName, handle} of SAMPLE_PEOPLE) {
    await createMember({
      userId,
      email,
      user: {displayName, timeZone},
      profile: {handle},
    });
  }
  const [cohostId, ...memberIds] = SAMPLE_PEOPLE.map(({userId}) => userId);
  const createdAt = now - GROUP_AGE_MS;

  await createTestGroup({
    id: SAMPLE_GROUP_ID,
    name: 'Tuesday Table',
    description: 'Supper and the Gospel of John, every Tuesday.',
    inviteCode: SAMPLE_INVITE_CODE,
    hostId,
    cohostIds: [cohostId],
    memberIds,
    now: createdAt,
  });
  await seedSampleFeed({
    groupId: SAMPLE_GROUP_ID,
    hostId,
    cohostId,
    memberIds,
    now,
    timeZone,
  });

  const ministry = {type: 'ministry', hostId: cohostId, now: createdAt};
  const {id: parentId} = await createTestGroup({
    ...ministry,
    name: 'Riverbend Food Pantry',
    description: 'We sort on Fridays and deliver on Saturdays.',
    hostPlan: 'host',
    memberIds: [hostId, ...memberIds.slice(2, 9)],
  });
  await createTestGroup({
    ...ministry,
    parentId,
    name: 'Saturday drivers',
    memberIds: [hostId, ...memberIds.slice(2, 5)],
  });
  await createTestGroup({
    ...ministry,
    parentId,
    name: 'Friday sorters',
    memberIds: memberIds.slice(5, 9),
  });
}
