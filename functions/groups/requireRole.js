import {createRefusal} from '../callable/refusal.js';
import {readSnapshot} from '../documents/readSnapshots.js';
import {GROUP_ROLES} from '../domain/groups.js';
import {getMembershipReference} from './groupReferences.js';

/** Resolves the role of `userId`, or null for a non-member. `transaction` is optional. */
export async function readRole({firestore, transaction, groupId, userId}) {
  const reference = getMembershipReference(firestore, groupId, userId);
  const snapshot = await readSnapshot(reference, transaction);
  return snapshot.get('role') ?? null;
}

/** Resolves the caller's role, and refuses unless it is in `roles`. Takes the options of `readRole`. */
export async function requireRole({roles = GROUP_ROLES, ...options}) {
  const role = await readRole(options);
  if (!roles.includes(role)) {
    throw createRefusal({
      code: 'permission-denied',
      reason: role ? 'role-required' : 'not-a-member',
      message: `role in group ${options.groupId} must be one of ${roles.join(', ')}, received ${role}`,
    });
  }
  return role;
}

/** Resolves the role of the user whom a request targets, and refuses for the Host or a non-member. */
export async function requireTargetRole(options) {
  const role = await readRole(options);
  if (role === null || role === 'host') {
    throw createRefusal({
      reason: role ? 'target-is-host' : 'target-not-a-member',
      message: `role of user ${options.userId} must be cohost or member, received ${role}`,
    });
  }
  return role;
}
