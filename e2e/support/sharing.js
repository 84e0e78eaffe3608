import {expect} from '@playwright/test';

import {adminFirestore} from '../../dev/seed/admin.mjs';
import {createTestGroup} from '../../dev/seed/groups.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {createTestFriendship} from '../../dev/seed/profiles.mjs';
import {writeRequest} from '../../dev/seed/sharing.mjs';
import {openPrayTab, tapOption} from './prayer';
import {signInAt} from './signIn';

export const REQUEST_TITLE = 'Surgery on Monday';

export function createNamedMembers(...displayNames) {
  return Promise.all(
    displayNames.map((displayName) =>
      createMember({user: {displayName}, profile: true}),
    ),
  );
}

/** Resolves Ana and Miriam, connected as `kind`. */
export async function createFriendPair(kind = 'friend') {
  const [ana, miriam] = await createNamedMembers('Ana', 'Miriam');
  await createTestFriendship({userId: miriam.uid, otherId: ana.uid, kind});
  return {ana, miriam};
}

/** Waits until the triggers have shared the request `source`, with `expectedIds` as the people praying. */
export function expectPrayingIds({ownerId, requestId}, expectedIds) {
  const summary = adminFirestore.doc(
    `users/${ownerId}/prayerSummaries/${requestId}`,
  );
  return expect
    .poll(async () => (await summary.get()).get('prayingIds'))
    .toEqual(expectedIds);
}

/** Resolves a group that Ana hosts, and the `source` of a request that Miriam shares with it. */
export async function createGroupRequest(fields) {
  const [ana, miriam, joy] = await createNamedMembers('Ana', 'Miriam', 'Joy');
  const group = await createTestGroup({
    hostId: ana.uid,
    memberIds: [miriam.uid, joy.uid],
  });
  const source = await writeRequest({
    ownerId: miriam.uid,
    title: REQUEST_TITLE,
    visibility: 'groups',
    audienceIds: [group.id],
    ...fields,
  });
  await expectPrayingIds(source, []);
  return {ana, miriam, joy, group, source};
}

/** Signs `member` in on a new device and opens the deep link `path`. */
export async function openPath(openDevice, member, path) {
  const page = await openDevice();
  await signInAt(page, member, path);
  return page;
}

export async function openSharedTab(openDevice, member) {
  const page = await openPrayTab(openDevice, member);
  await tapOption(page, 'Shared with me');
  return page;
}

export async function readFeed(member) {
  const {docs} = await adminFirestore
    .collection(`users/${member.uid}/feedItems`)
    .get();
  return docs.map((snapshot) => snapshot.data());
}
