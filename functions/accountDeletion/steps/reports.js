import {clearNotificationsOfSource} from '../../notifications/clearNotifications.js';
import {releaseReportedMedia} from '../../reports/reportedMedia.js';

async function listReports({firestore, userId}, userField) {
  return (
    await firestore.collection('reports').where(userField, '==', userId).get()
  ).docs;
}

async function deleteReport({firestore, now}, {id, ref}) {
  await clearNotificationsOfSource({firestore, sourceId: id, now});
  await releaseReportedMedia({firestore, reportId: id});
  await ref.delete();
}

export async function deleteReportsAboutUser(deletion) {
  for (const report of await listReports(deletion, 'reportedUserId')) {
    await deleteReport(deletion, report);
  }
}

/** A report about another member still needs its review. One about an assistant reply is deleted. */
export async function anonymizeSentReports(deletion) {
  for (const report of await listReports(deletion, 'reporterId')) {
    if (report.get('reportedUserId')) {
      const isDirectMessage =
        report.get('target.kind') === 'message' && !report.get('groupId');
      await report.ref.update({
        reporterId: null,
        note: '',
        ...(isDirectMessage && {'target.conversationId': null}),
      });
    } else {
      await deleteReport(deletion, report);
    }
  }
}
