import {createTestGroup} from './groups.mjs';
import {createMember} from './members.mjs';

/** Creates an account with a public profile. */
export function createNamedMember(displayName) {
  return createMember({user: {displayName}, profile: true});
}

/** Creates a group that Ana hosts, with the member Miriam. `options` are those of `createTestGroup`. */
export async function createHostedGroup(options) {
  const [ana, miriam] = await Promise.all(
    ['Ana', 'Miriam'].map(createNamedMember),
  );
  const group = await createTestGroup({
    hostId: ana.uid,
    memberIds: [miriam.uid],
    ...options,
  });
  return {ana, miriam, group};
}
