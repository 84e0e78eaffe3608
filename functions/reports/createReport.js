import {createRefusal} from '../callable/refusal.js';
import {createHashId} from '../documents/createHashId.js';
import {getGroupReference} from '../groups/groupReferences.js';
import {enforceRateLimit} from '../safety/enforceRateLimit.js';
import {retainReportedMedia} from './reportedMedia.js';
import {REPORT_KINDS} from './reportKinds.js';
import {getReportReference} from './reportRecords.js';
import {notifyModerators, selectQueue} from './reportRouting.js';

export const MAX_REPORTS_PER_HOUR = 60;

const EMPTY_CONTENT = {title: '', text: '', attachments: [], avatarUrl: null};

async function requireTarget({firestore, userId, target}) {
  const result = await REPORT_KINDS[target.kind].readTarget({
    firestore,
    userId,
    target,
  });
  if (!result) {
    throw createRefusal({
      code: 'not-found',
      reason: 'target-unavailable',
      message: `target of kind ${target.kind} is absent or not readable by ${userId}`,
    });
  }
  if (result.reportedUserId === userId) {
    throw createRefusal({
      reason: 'own-target',
      message: `target of kind ${target.kind} belongs to ${userId}`,
    });
  }
  return result;
}

/** Stores a report with the server's own copy of `input.target`. Resolves `{queue}`. */
export async function createReport({firestore, userId, input, now}) {
  const {target} = input;
  await enforceRateLimit({
    firestore,
    userId,
    now,
    action: 'createReport',
    maxCount: MAX_REPORTS_PER_HOUR,
  });
  const {
    reportedUserId = null,
    groupId = null,
    content,
  } = await requireTarget({firestore, userId, target});
  const group = groupId
    ? (await getGroupReference(firestore, groupId).get()).data()
    : undefined;
  const report = {
    ...input,
    reporterId: userId,
    reportedUserId,
    groupId,
    content: {...EMPTY_CONTENT, ...content},
    queue: selectQueue({group, reportedUserId}),
    status: 'open',
    createdAt: now,
  };
  // A retry has the same ID. A report of edited content has another, so both copies remain.
  const reportId = createHashId(JSON.stringify([userId, input, content]));

  await getReportReference(firestore, reportId).set(report);
  await retainReportedMedia({firestore, reportId, report});
  if (report.queue === 'group') {
    await notifyModerators({
      firestore,
      reportId,
      report,
      groupName: group.name,
    });
  }
  return {queue: report.queue};
}
