import {isDeepStrictEqual} from 'node:util';

import {createRefusal} from '../callable/refusal.js';
import {releaseReportedMedia} from './reportedMedia.js';
import {REPORT_KINDS} from './reportKinds.js';
import {
  canReviewReport,
  getReportReference,
  queryGroupQueue,
} from './reportRecords.js';
import {dequeueReport} from './reportRouting.js';

export async function closeReport({firestore, userId, snapshot, status, now}) {
  await releaseReportedMedia({firestore, reportId: snapshot.id});
  await dequeueReport({
    firestore,
    snapshot,
    changes: {status, resolvedById: userId, resolvedAt: now},
    now,
  });
}

/** Closes, as removed, each report of the query `queue` that is about `target`. */
export async function closeReportsOfTarget({queue, target, ...request}) {
  const {docs} = await queue.select('target').get();
  for (const snapshot of docs) {
    if (isDeepStrictEqual(snapshot.get('target'), target)) {
      await closeReport({...request, snapshot, status: 'removed'});
    }
  }
}

/** Also closes the group's other reports about the same target. */
async function removeReportedTarget({firestore, userId, snapshot, now}) {
  const {groupId, target} = snapshot.data();
  await REPORT_KINDS[target.kind].removeTarget({
    firestore,
    userId,
    input: target,
    now,
  });
  await closeReportsOfTarget({
    firestore,
    userId,
    queue: queryGroupQueue(firestore, groupId),
    target,
    now,
  });
}

export const REPORT_ACTIONS = {
  dismiss: (request) => closeReport({...request, status: 'dismissed'}),
  remove: removeReportedTarget,
  escalate: (request) =>
    dequeueReport({...request, changes: {queue: 'operator'}}),
};

/** Applies a moderator's decision. A removal takes effect even after another moderator's dismissal. */
export async function resolveReport({
  firestore,
  userId,
  input: {reportId, action},
  now,
}) {
  const snapshot = await getReportReference(firestore, reportId).get();
  if (!(await canReviewReport({firestore, userId, report: snapshot.data()}))) {
    throw createRefusal({
      code: 'not-found',
      reason: 'report-unavailable',
      message: `reportId ${reportId} is not in a queue of ${userId}`,
    });
  }
  if (snapshot.get('status') === 'open' || action === 'remove') {
    await REPORT_ACTIONS[action]({firestore, userId, snapshot, now});
  }
}
