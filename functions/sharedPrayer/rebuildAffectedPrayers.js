/** Finds the requests that a change between members affects. A source is `{ownerId, requestId}`. */
import {readSnapshots} from '../documents/readSnapshots.js';
import {isDocumentId} from '../domain/ids.js';
import {
  getFriendCopyReference,
  getGroupCopyReference,
} from './prayerReferences.js';
import {rebuildSharedPrayer} from './rebuildSharedPrayer.js';

async function listSourcesSharedWith({firestore, ownerId, audienceId}) {
  const {docs} = await firestore
    .collection(`users/${ownerId}/prayerRequests`)
    .where('audienceIds', 'array-contains', audienceId)
    .select()
    .get();
  return docs.map(({id}) => ({ownerId, requestId: id}));
}

/** Resolves the other members' requests to which `userId` has a commit. */
async function listCommittedSources({firestore, userId}) {
  const {docs} = await firestore
    .collection(`users/${userId}/prayerCommits`)
    .where('requestOwnerId', '!=', userId)
    .get();
  return docs
    .map((commit) => ({
      ownerId: commit.get('requestOwnerId'),
      requestId: commit.get('requestId'),
    }))
    .filter(
      ({ownerId, requestId}) =>
        isDocumentId(ownerId) && isDocumentId(requestId),
    );
}

/** Resolves the `sources` that have a live copy at `getReference(source)`. */
async function selectCopiedSources({firestore, sources, getReference}) {
  const copies = await readSnapshots(firestore, sources, (source) =>
    getReference({firestore, ...source}),
  );
  return sources.filter((source) => copies.get(source).get('addedById'));
}

async function rebuildSources({firestore, sources, now}) {
  const sourcesByPath = new Map(
    sources.map((source) => [`${source.ownerId}/${source.requestId}`, source]),
  );
  await Promise.all(
    [...sourcesByPath.values()].map((source) =>
      rebuildSharedPrayer({firestore, ...source, now}),
    ),
  );
}

/** Rebuilds the requests in `groupId` that `userIds`, who joined or left it, added or pray for. */
export async function rebuildPrayersOfMembers({
  firestore,
  groupId,
  userIds,
  now,
}) {
  const sourceLists = await Promise.all(
    userIds.map(async (userId) => [
      ...(await listSourcesSharedWith({
        firestore,
        ownerId: userId,
        audienceId: groupId,
      })),
      ...(await selectCopiedSources({
        firestore,
        sources: await listCommittedSources({firestore, userId}),
        getReference: (source) => getGroupCopyReference(source, groupId),
      })),
    ]),
  );
  await rebuildSources({firestore, sources: sourceLists.flat(), now});
}

/** Resolves the requests through which `viewerId` can see `userId`, as their owner or as praying. */
async function listSourcesVisibleTo({firestore, userId, viewerId}) {
  const committedSources = await listCommittedSources({firestore, userId});
  return [
    ...(await listSourcesSharedWith({
      firestore,
      ownerId: userId,
      audienceId: viewerId,
    })),
    ...committedSources.filter(({ownerId}) => ownerId === viewerId),
    ...(await selectCopiedSources({
      firestore,
      sources: committedSources,
      getReference: (source) => getFriendCopyReference(source, viewerId),
    })),
  ];
}

/** Rebuilds the requests that depend on the friendship or block between the two `userIds`. */
export async function rebuildPrayersOfPair({
  firestore,
  userIds: [firstId, secondId],
  now,
}) {
  const sourceLists = await Promise.all([
    listSourcesVisibleTo({firestore, userId: firstId, viewerId: secondId}),
    listSourcesVisibleTo({firestore, userId: secondId, viewerId: firstId}),
  ]);
  await rebuildSources({firestore, sources: sourceLists.flat(), now});
}
