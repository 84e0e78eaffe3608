import {getPlanLimits} from '../domain/plans.js';
import {
  convertGroupSnapshot,
  getGroupReference,
  getMembershipCollection,
  queryHostedGroups,
  querySubgroups,
} from './groupReferences.js';

export async function readGroup({firestore, transaction, groupId}) {
  return convertGroupSnapshot(
    await transaction.get(getGroupReference(firestore, groupId)),
  );
}

export async function readSubgroups({firestore, transaction, groupId}) {
  const subgroups = await transaction.get(querySubgroups(firestore, groupId));
  return subgroups.docs.map(convertGroupSnapshot);
}

export async function readMemberIds({firestore, transaction, groupId}) {
  const memberships = await transaction.get(
    getMembershipCollection(firestore, groupId),
  );
  return memberships.docs.map(({id}) => id);
}

/** Resolves the plan `limits` and the `hostedGroups` of `userId`. */
export async function readHosting({firestore, transaction, userId, now}) {
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  const groups = await transaction.get(queryHostedGroups(firestore, userId));
  return {
    limits: getPlanLimits(user.data(), now),
    hostedGroups: groups.docs.map(convertGroupSnapshot),
  };
}
