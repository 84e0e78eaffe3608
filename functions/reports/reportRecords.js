import {isModerator} from '../domain/groups.js';
import {readRole} from '../groups/requireRole.js';

export function getReportReference(firestore, reportId) {
  return firestore.doc(`reports/${reportId}`);
}

export function queryGroupQueue(firestore, groupId) {
  return firestore
    .collection('reports')
    .where('groupId', '==', groupId)
    .where('queue', '==', 'group')
    .where('status', '==', 'open');
}

/** A moderator never reviews a report about themselves. */
export async function canReviewReport({firestore, userId, report}) {
  return (
    report?.queue === 'group' &&
    report.reportedUserId !== userId &&
    isModerator(await readRole({firestore, groupId: report.groupId, userId}))
  );
}
