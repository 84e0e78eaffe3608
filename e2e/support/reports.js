import {createTestGroup} from '../../dev/seed/groups.mjs';
import {createMember} from '../../dev/seed/members.mjs';

export async function createReportGroup() {
  const [host, reporter, author] = await Promise.all(
    ['Ana Ruiz', 'Miriam Haddad', 'Peter Novak'].map((displayName) =>
      createMember({user: {displayName}, profile: true}),
    ),
  );
  const {id: groupId} = await createTestGroup({
    hostId: host.uid,
    memberIds: [reporter.uid, author.uid],
  });
  return {groupId, host, reporter, author};
}
