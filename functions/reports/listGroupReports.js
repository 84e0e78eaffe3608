import {MODERATOR_ROLES} from '../domain/groups.js';
import {requireRole} from '../groups/requireRole.js';
import {queryGroupQueue} from './reportRecords.js';

const MAX_REPORT_COUNT = 200;

/** Resolves the oldest open reports in the group's queue, without their reporters. */
export async function listGroupReports({firestore, userId, input: {groupId}}) {
  await requireRole({firestore, groupId, userId, roles: MODERATOR_ROLES});
  const {docs} = await queryGroupQueue(firestore, groupId)
    .orderBy('createdAt')
    .limit(MAX_REPORT_COUNT)
    .select(
      'target',
      'reportedUserId',
      'content',
      'reason',
      'note',
      'createdAt',
    )
    .get();
  return docs
    .filter((snapshot) => snapshot.get('reportedUserId') !== userId)
    .map((snapshot) => ({...snapshot.data(), id: snapshot.id}));
}
