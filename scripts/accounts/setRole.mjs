export const ROLES = ['editor', 'moderator'];

/** Sets or removes the custom claim `role` of the Auth record `account`, and keeps its other claims. */
export async function setRole({auth, account, role, isGranted}) {
  if (!ROLES.includes(role)) {
    throw new RangeError(
      `role must be ${ROLES.join(' or ')}, received ${role}`,
    );
  }
  const claims = {...account.customClaims, [role]: true};
  if (!isGranted) {
    delete claims[role];
  }
  await auth.setCustomUserClaims(account.uid, claims);
}
