import {z} from 'zod';

import {assistantReplyKind} from './kinds/assistantReplyKind.js';
import {activityKind} from './kinds/activityKind.js';
import {commentKind, postKind} from './kinds/feedKinds.js';
import {messageKind} from './kinds/messageKind.js';
import {personKind} from './kinds/personKind.js';
import {prayerKind} from './kinds/prayerKind.js';

/**
 * What can be reported. Each kind has:
 * - `targetFields`: the schemas of the IDs that name a target.
 * - `readTarget({firestore, userId, target})`: resolves `{reportedUserId, groupId,
 *   content}`, or null when the target is absent or `userId` may not read it.
 * - `removeTarget({firestore, userId, input, now})`, if it can belong to a group:
 *   removes the target `input` as the moderator `userId`.
 */
export const REPORT_KINDS = {
  assistantReply: assistantReplyKind,
  activity: activityKind,
  comment: commentKind,
  message: messageKind,
  person: personKind,
  post: postKind,
  prayer: prayerKind,
};

export const reportTargetSchema = z.discriminatedUnion(
  'kind',
  Object.entries(REPORT_KINDS).map(([kind, {targetFields}]) =>
    z.object({kind: z.literal(kind), ...targetFields}),
  ),
);
