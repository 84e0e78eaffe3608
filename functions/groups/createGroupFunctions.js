import {onSchedule} from 'firebase-functions/scheduler';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {groupDetailsSchema} from '../domain/groups.js';
import {documentIdSchema, generatedIdSchema} from '../domain/ids.js';
import {inviteSchema} from '../domain/inviteCodes.js';
import {acceptHandoff} from './acceptHandoff.js';
import {closeGroup, finishGroupClosures} from './closeGroup.js';
import {createGroup} from './createGroup.js';
import {cancelHandoff, declineHandoff, offerHandoff} from './handoffs.js';
import {previewGroup, replaceInviteCode} from './invites.js';
import {joinGroup} from './joinGroup.js';
import {leaveGroup, removeMember, unbanMember} from './memberRemoval.js';
import {setMemberRole} from './setMemberRole.js';
import {updateGroup} from './updateGroup.js';

const groupSchema = z.object({groupId: generatedIdSchema});
const memberSchema = groupSchema.extend({memberId: documentIdSchema});
const handoffSchema = groupSchema.extend({handoffId: documentIdSchema});
const creationSchema = groupDetailsSchema.extend({
  requestId: documentIdSchema,
  parentId: generatedIdSchema.optional(),
});
const updateSchema = groupDetailsSchema.partial().extend(groupSchema.shape);
const roleSchema = memberSchema.extend({role: z.enum(['cohost', 'member'])});
const removalSchema = memberSchema.extend({isBanned: z.boolean().optional()});

export function createGroupFunctions({firestore}) {
  function createGroupCallable(schema, handler) {
    return createCallable({schema, handler, dependencies: {firestore}});
  }

  return {
    createGroup: createGroupCallable(creationSchema, createGroup),
    updateGroup: createGroupCallable(updateSchema, updateGroup),
    closeGroup: createGroupCallable(groupSchema, closeGroup),
    previewGroup: createGroupCallable(inviteSchema, previewGroup),
    joinGroup: createGroupCallable(inviteSchema, joinGroup),
    replaceInviteCode: createGroupCallable(groupSchema, replaceInviteCode),
    leaveGroup: createGroupCallable(groupSchema, leaveGroup),
    setMemberRole: createGroupCallable(roleSchema, setMemberRole),
    removeMember: createGroupCallable(removalSchema, removeMember),
    unbanMember: createGroupCallable(memberSchema, unbanMember),
    offerHandoff: createGroupCallable(memberSchema, offerHandoff),
    cancelHandoff: createGroupCallable(handoffSchema, cancelHandoff),
    declineHandoff: createGroupCallable(handoffSchema, declineHandoff),
    acceptHandoff: createGroupCallable(handoffSchema, acceptHandoff),
    // Resumes the deletions that closeGroup did not complete.
    finishGroupClosures: onSchedule(
      {schedule: 'every day 03:30', timeoutSeconds: 1800},
      () => finishGroupClosures({firestore, now: Date.now()}),
    ),
  };
}
