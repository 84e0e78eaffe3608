import {processDocuments} from '../documents/processDocuments.js';
import {
  getConversationReference,
  getGroupReference,
} from './groupReferences.js';
import {handleMembershipChange} from './handleMembershipChange.js';
import {writeGroupRemoval} from './membershipWrites.js';
import {notifyMembers} from './notifyMembers.js';
import {readGroup, readMemberIds, readSubgroups} from './readGroups.js';
import {requireRole} from './requireRole.js';

/** One document per closed group whose content is not yet deleted. */
function getClosureCollection(firestore) {
  return firestore.collection('groupClosures');
}

/** Marks the files of the group and its conversation for `deleteUnusedMedia`. */
async function markGroupMediaRemoved(firestore, groupId) {
  const media = await firestore
    .collection('media')
    .where('scope.id', '==', groupId)
    .select()
    .get();
  await Promise.all(media.docs.map(({ref}) => ref.update({status: 'removed'})));
}

async function finishClosure({firestore, closure, now}) {
  const {id: groupId} = closure;
  const {name, hostId, userIds, closedAt} = closure.data();
  await handleMembershipChange({firestore, groupId, userIds, now});
  await notifyMembers({
    firestore,
    group: {id: groupId, name},
    recipientIds: userIds.filter((userId) => userId !== hostId),
    type: 'closed',
    eventId: closedAt,
    path: 'groups',
    now,
  });
  await markGroupMediaRemoved(firestore, groupId);
  await firestore.recursiveDelete(getGroupReference(firestore, groupId));
  await firestore.recursiveDelete(getConversationReference(firestore, groupId));
  await closure.ref.delete();
}

/** Deletes the content of the groups that `hostId`, or by default any Host, closed. */
export async function finishGroupClosures({firestore, hostId, now}) {
  const collection = getClosureCollection(firestore);
  const query = hostId ? collection.where('hostId', '==', hostId) : collection;
  const {docs} = await query.get();
  await processDocuments(docs, (closure) =>
    finishClosure({firestore, closure, now}),
  );
}

/** Ends all access to the group and its subgroups atomically, then deletes their content. */
export async function closeGroup({firestore, userId, input: {groupId}, now}) {
  await firestore.runTransaction(async (transaction) => {
    const context = {firestore, transaction, groupId};
    const group = await readGroup(context);
    if (!group) {
      return;
    }
    await requireRole({...context, userId, roles: ['host']});
    const closures = await Promise.all(
      [group, ...(await readSubgroups(context))].map(async ({id, name}) => ({
        id,
        name,
        userIds: await readMemberIds({...context, groupId: id}),
      })),
    );
    for (const {id, name, userIds} of closures) {
      writeGroupRemoval(transaction, {firestore, groupId: id, userIds, now});
      transaction.set(getClosureCollection(firestore).doc(id), {
        name,
        hostId: userId,
        userIds,
        closedAt: now,
      });
    }
  });
  await finishGroupClosures({firestore, hostId: userId, now});
}
