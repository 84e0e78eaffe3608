import {HOUR_MS} from '@streamside/functions/domain/durations';

import {createReport} from '../../functions/reports/createReport.js';
import {adminFirestore} from './admin.mjs';
import {createTestPost} from './feed.mjs';

/** Writes an advertisement by `authorId` to the group, and a report of it by `reporterId`. */
export async function seedSampleReport({
  groupId,
  authorId,
  reporterId,
  now = Date.now(),
}) {
  const post = await createTestPost({
    groupId,
    authorId,
    body: 'I doubled my savings in a month. Message me today and I will show you how.',
    createdAt: now - 100 * HOUR_MS,
  });
  await createReport({
    firestore: adminFirestore,
    userId: reporterId,
    input: {
      target: {kind: 'post', groupId, postId: post.id},
      reason: 'spam',
      note: 'This does not sound like him. His account may have been taken over.',
    },
    now: now - 2 * HOUR_MS,
  });
}
