import {STAFF_ROLES} from '@streamside/functions/domain/roles';
import {adminAuth} from './admin.mjs';
import {createMember} from './members.mjs';

function getLoginEmail(role) {
  return `${role}@example.com`;
}

/** Creates a member with the custom claim `role`. Takes the options of `createMember`. */
export async function createStaffMember(role, options) {
  const member = await createMember(options);
  await adminAuth.setCustomUserClaims(member.uid, {[role]: true});
  return member;
}

export async function seedStaffLogins() {
  for (const role of STAFF_ROLES) {
    const email = getLoginEmail(role);
    const {users} = await adminAuth.getUsers([{email}]);
    if (users.length === 0) {
      await createStaffMember(role, {email});
    }
  }
}

export function printStaffLogins() {
  for (const role of STAFF_ROLES) {
    console.log(`  ${getLoginEmail(role)}  the ${role} role, at /editor`);
  }
}
