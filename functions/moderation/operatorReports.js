import {createRefusal} from '../callable/refusal.js';
import {readPublicName} from '../profiles/profileRecords.js';
import {getReportReference} from '../reports/reportRecords.js';
import {closeReport, closeReportsOfTarget} from '../reports/resolveReport.js';
import {canOperatorReview} from './canOperatorReview.js';
import {suspendAccount} from './suspensions.js';
import {TARGET_REMOVERS} from './targetRemovers.js';

export const OPERATOR_ACTIONS = ['dismiss', 'remove', 'suspend'];

const MAX_REPORT_COUNT = 200;

function queryOperatorQueue(firestore) {
  return firestore
    .collection('reports')
    .where('queue', '==', 'operator')
    .where('status', '==', 'open');
}

function listActions({target, reportedUserId}) {
  return reportedUserId && TARGET_REMOVERS[target.kind]
    ? OPERATOR_ACTIONS
    : ['dismiss'];
}

/** Resolves the oldest open reports in the operator's queue, without their reporters. */
export async function listOperatorReports({firestore, userId, claims}) {
  const {docs} = await queryOperatorQueue(firestore)
    .orderBy('createdAt')
    .limit(MAX_REPORT_COUNT)
    .get();
  return Promise.all(
    docs
      .map((snapshot) => ({...snapshot.data(), id: snapshot.id}))
      .filter((report) => canOperatorReview({claims, userId, report}))
      .map(async (report) => ({
        id: report.id,
        kind: report.target.kind,
        content: report.content,
        reason: report.reason,
        note: report.note,
        createdAt: report.createdAt,
        actions: listActions(report),
        person: await readPublicName(firestore, report.reportedUserId),
      })),
  );
}

/** Also closes the operator's other reports about `target`. */
async function removeTarget({firestore, userId, target, now}) {
  await TARGET_REMOVERS[target.kind]({
    firestore,
    userId,
    isOperator: true,
    input: target,
    now,
  });
  await closeReportsOfTarget({
    firestore,
    userId,
    queue: queryOperatorQueue(firestore),
    target,
    now,
  });
}

/** `suspend` includes `remove`. Both take effect even after another moderator's dismissal. */
export async function resolveOperatorReport({
  firestore,
  userId,
  claims,
  input: {reportId, action},
  now,
}) {
  const snapshot = await getReportReference(firestore, reportId).get();
  const report = snapshot.data();
  if (
    !canOperatorReview({claims, userId, report}) ||
    !listActions(report).includes(action)
  ) {
    throw createRefusal({
      code: 'not-found',
      reason: 'report-unavailable',
      message: `reportId ${reportId} does not allow action ${action} by ${userId}`,
    });
  }
  const {target, reportedUserId, reason, status} = report;
  if (action === 'dismiss') {
    if (status === 'open') {
      await closeReport({
        firestore,
        userId,
        snapshot,
        status: 'dismissed',
        now,
      });
    }
    return;
  }
  if (action === 'suspend') {
    await suspendAccount({
      firestore,
      userId: reportedUserId,
      reason,
      now,
    });
  }
  if (status !== 'removed') {
    await removeTarget({firestore, userId, target, now});
  }
}
