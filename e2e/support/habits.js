import {createMember} from '../../dev/seed/members.mjs';
import {signIn} from './signIn';

export const TODAY = '2027-01-22';
/** 07:12 on `TODAY` in the default time zone. */
export const NOW = Date.parse('2027-01-22T13:12:00Z');
export const LONGEST_NAME =
  'Pray for every neighbor on our street by name before sunrise';
export const UNBROKEN_NAME = LONGEST_NAME.replaceAll(' ', '_');

/** Creates a member with `records` and opens Today on a new device, by default at `NOW`. */
export async function openToday(openDevice, {user, records, ...device} = {}) {
  const member = await createMember({user: {createdAt: 1, ...user}, records});
  const page = await openDevice({now: NOW, ...device});
  await signIn(page, member);
  return {member, page};
}
