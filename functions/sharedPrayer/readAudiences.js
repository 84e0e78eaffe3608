import {readSnapshots} from '../documents/readSnapshots.js';
import {listAudienceIds} from '../domain/prayerRequests.js';
import {isLiveRecord} from '../domain/records.js';
import {getMembershipReference} from '../groups/groupReferences.js';
import {readFriendKinds} from '../sharing/readFriendKinds.js';

/** Resolves a function that returns the IDs that one of `viewerIds` has no block with. */
async function readBlockFilter({firestore, transaction}, viewerIds) {
  const users = await readSnapshots(transaction, viewerIds, (userId) =>
    firestore.doc(`users/${userId}`),
  );
  return (viewerId, userIds) => {
    const hiddenUserIds = users.get(viewerId).get('hiddenUserIds') ?? [];
    return userIds.filter((userId) => !hiddenUserIds.includes(userId));
  };
}

/** Resolves everyone but the owner who has an active commit, whether or not they are in an audience. */
async function readCommittedIds(context) {
  const {firestore, transaction, ownerId, requestId} = context;
  const [commits, omitHidden] = await Promise.all([
    transaction.get(
      firestore
        .collectionGroup('prayerCommits')
        .where('requestOwnerId', '==', ownerId)
        .where('requestId', '==', requestId),
    ),
    readBlockFilter(context, [ownerId]),
  ]);
  const userIds = commits.docs
    .filter(
      (commit) => isLiveRecord(commit.data()) && !commit.get('steppedBack'),
    )
    .map((commit) => commit.ref.parent.parent.id)
    .filter((userId) => userId !== ownerId);
  return omitHidden(ownerId, userIds);
}

async function readGroupAudiences(
  {firestore, transaction, ownerId},
  groupIds,
  committedIds,
) {
  const audiences = await Promise.all(
    groupIds.map(async (id) => {
      const memberships = await readSnapshots(
        transaction,
        [ownerId, ...committedIds],
        (userId) => getMembershipReference(firestore, id, userId),
      );
      const isMember = (userId) => memberships.get(userId).exists;
      return (
        isMember(ownerId) && {id, prayingIds: committedIds.filter(isMember)}
      );
    }),
  );
  return audiences.filter(Boolean);
}

async function readFriendAudiences(context, userIds, committedIds) {
  const friendKinds = await readFriendKinds({...context, userIds});
  const friendIds = [...friendKinds.keys()];
  const omitHidden = await readBlockFilter(context, friendIds);
  const prayingIds = committedIds.filter((userId) => friendKinds.has(userId));
  return friendIds.map((id) => ({id, prayingIds: omitHidden(id, prayingIds)}));
}

/**
 * Resolves `{groups, friends}`: `{id, prayingIds}` for each selected group that
 * the owner is in and each selected member who is the owner's friend. `context`
 * is `{firestore, transaction, ownerId, requestId}`.
 */
export async function readAudiences(context, request) {
  const committedIds = await readCommittedIds(context);
  return {
    groups: await readGroupAudiences(
      context,
      listAudienceIds(request, 'groups'),
      committedIds,
    ),
    friends: await readFriendAudiences(
      context,
      listAudienceIds(request, 'friends'),
      committedIds,
    ),
  };
}
