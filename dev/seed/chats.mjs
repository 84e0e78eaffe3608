import {getPairId} from '../../functions/domain/friends.js';
import {createTestGroup} from './groups.mjs';
import {createMember} from './members.mjs';
import {createTestFriendship} from './profiles.mjs';

export function createChatMembers(displayNames = ['Ana', 'Miriam']) {
  return Promise.all(
    displayNames.map((displayName) =>
      createMember({user: {displayName}, profile: true}),
    ),
  );
}

/** Creates a group that Ana hosts, with the member Miriam. */
export async function createGroupChat(groupOptions) {
  const [ana, miriam] = await createChatMembers();
  const {id} = await createTestGroup({
    hostId: ana.uid,
    memberIds: [miriam.uid],
    ...groupOptions,
  });
  return {ana, miriam, conversationId: id};
}

/** Creates the friends Ana and Miriam. */
export async function createDirectChat() {
  const [ana, miriam] = await createChatMembers();
  await createTestFriendship({userId: ana.uid, otherId: miriam.uid});
  return {ana, miriam, conversationId: getPairId(ana.uid, miriam.uid)};
}
