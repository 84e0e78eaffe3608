import {createTestGroup} from '../../dev/seed/groups.mjs';
import {reserveTestPosition} from '../../dev/seed/mapPresence.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {seedSamplePins} from '../../dev/seed/samplePins.mjs';
import {tapButton} from './account';
import {signInAt} from './signIn';

/** Opens the map among the sample pins, as a member of a group with the first two people. */
export async function openSampleMap(page) {
  const member = await createMember({profile: true});
  const userIds = await seedSamplePins({
    userId: member.uid,
    position: await reserveTestPosition(),
  });
  await createTestGroup({hostId: member.uid, memberIds: userIds.slice(0, 2)});
  await signInAt(page, member, '/nearby');
  await page.getByText('Naomi Adeyemi').waitFor();
  return member;
}

export async function turnOnNearby(page) {
  await page.getByRole('checkbox', {name: 'I am 18 or over'}).tap();
  await tapButton(page, 'Turn on Nearby');
}

/** Chromium denies every permission outside the granted list. */
export function denyLocation(page) {
  return page.context().grantPermissions([]);
}
