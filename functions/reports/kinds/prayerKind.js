import {documentIdSchema, generatedIdSchema} from '../../domain/ids.js';
import {readRole} from '../../groups/requireRole.js';
import {
  getFriendCopyReference,
  getGroupCopyReference,
} from '../../sharedPrayer/prayerReferences.js';
import {removeGroupPrayer} from '../../sharedPrayer/removeGroupPrayer.js';
import {joinTexts} from './joinTexts.js';

export const prayerKind = {
  targetFields: {
    ownerId: documentIdSchema,
    requestId: documentIdSchema,
    groupId: generatedIdSchema.optional(),
  },

  /** Reads the reporter's shared copy, never the owner's private record. */
  async readTarget({firestore, userId, target: {ownerId, requestId, groupId}}) {
    if (groupId && !(await readRole({firestore, groupId, userId}))) {
      return null;
    }
    const source = {firestore, ownerId, requestId};
    const reference = groupId
      ? getGroupCopyReference(source, groupId)
      : getFriendCopyReference(source, userId);
    const request = (await reference.get()).data();
    if (!request || request.clearedAt) {
      return null;
    }
    const {title, requestedForName, details, updates, answerNote} = request;
    const updateTexts = Object.values(updates).map(({text}) => text);
    return {
      reportedUserId: ownerId,
      groupId,
      content: {
        title,
        text: joinTexts([
          requestedForName,
          details,
          ...updateTexts,
          answerNote,
        ]),
      },
    };
  },

  removeTarget: removeGroupPrayer,
};
