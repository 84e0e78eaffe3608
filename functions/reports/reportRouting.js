import {MODERATOR_ROLES} from '../domain/groups.js';
import {
  getGroupReference,
  getMembershipCollection,
} from '../groups/groupReferences.js';
import {clearNotificationsOfSource} from '../notifications/clearNotifications.js';
import {createNotification} from '../notifications/createNotification.js';
import {queryGroupQueue} from './reportRecords.js';

/** `group` is undefined for a report from outside a group, and after the group closed. */
export function selectQueue({group, reportedUserId}) {
  return group && group.hostId !== reportedUserId ? 'group' : 'operator';
}

/** The item has no actor, because moderators do not learn who reported. */
export async function notifyModerators({
  firestore,
  reportId,
  report,
  groupName,
}) {
  const {groupId, reporterId, reportedUserId, createdAt} = report;
  const moderators = await getMembershipCollection(firestore, groupId)
    .where('role', 'in', MODERATOR_ROLES)
    .get();
  await createNotification({
    firestore,
    recipientIds: moderators.docs
      .map(({id}) => id)
      .filter((id) => id !== reporterId && id !== reportedUserId),
    feature: 'reports',
    type: 'created',
    sourceId: reportId,
    path: `groups/${groupId}/reports`,
    values: {groupName},
    now: createdAt,
  });
}

/** Writes `changes`, which take the report `snapshot` out of its group's queue. */
export async function dequeueReport({firestore, snapshot, changes, now}) {
  await clearNotificationsOfSource({firestore, sourceId: snapshot.id, now});
  await snapshot.ref.update(changes);
}

/** Passes to the operator the open reports of a closed group, and those about a new Host. */
export async function rerouteGroupReports({firestore, groupId, now}) {
  const [groupSnapshot, {docs}] = await Promise.all([
    getGroupReference(firestore, groupId).get(),
    queryGroupQueue(firestore, groupId).get(),
  ]);
  for (const snapshot of docs) {
    const queue = selectQueue({
      group: groupSnapshot.data(),
      reportedUserId: snapshot.get('reportedUserId'),
    });
    if (queue === 'operator') {
      await dequeueReport({firestore, snapshot, changes: {queue}, now});
    }
  }
}
