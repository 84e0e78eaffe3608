import {createTestGroup} from '../../dev/seed/groups.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {tapButton} from './account';
import {signInAt} from './signIn';

/** Creates a group with the Host Ana, the Co-host Daniel and the members Joy and Miriam. */
export async function createFeedGroup() {
  const [ana, daniel, joy, miriam] = await Promise.all(
    ['Ana', 'Daniel', 'Joy', 'Miriam'].map((displayName) =>
      createMember({user: {displayName}, profile: true}),
    ),
  );
  const {id: groupId} = await createTestGroup({
    hostId: ana.uid,
    cohostIds: [daniel.uid],
    memberIds: [joy.uid, miriam.uid],
  });
  return {groupId, groupPath: `/groups/${groupId}`, ana, daniel, joy, miriam};
}

export async function openPathAs(page, member, path) {
  await signInAt(page, member, path);
  return page;
}

export async function chooseAction(page, menuName, actionName) {
  await tapButton(page, menuName);
  await tapButton(page, actionName);
}

export async function confirmRemoval(page) {
  await page.getByTestId('removalSheet.confirmButton').tap();
  await page.getByTestId('removalSheet').waitFor({state: 'detached'});
}
