import {createMember} from '../../dev/seed/members.mjs';

export function createPerson(displayName, profile = true) {
  return createMember({user: {displayName}, profile});
}
