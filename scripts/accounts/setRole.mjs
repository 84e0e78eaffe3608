import {STAFF_ROLES, TESTER_ROLE} from '@streamside/functions/domain/roles';

export const ROLES = [...STAFF_ROLES, TESTER_ROLE];

/** Sets or removes the custom claim `role` of the Auth record `account`, and keeps its other claims. */
export async function setRole({auth, account, role, isGranted}) {
  if (!ROLES.includes(role)) {
    throw new RangeError(
      `role must be one of ${ROLES.join(', ')}, received ${role}`,
    );
  }
  const claims = {...account.customClaims, [role]: true};
  if (!isGranted) {
    delete claims[role];
  }
  await auth.setCustomUserClaims(account.uid, claims);
}
