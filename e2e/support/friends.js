import {createMember} from '../../dev/seed/members.mjs';
import {signIn} from './signIn';

export function createPerson(displayName, profile = true) {
  return createMember({user: {displayName}, profile});
}

/** Returns a new device on which `member` is signed in and `path` is open. */
export async function openAs(openDevice, member, path) {
  const page = await openDevice();
  await signIn(page, member);
  await page.goto(path);
  return page;
}
