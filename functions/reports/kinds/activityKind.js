import {getFeedItemReference} from '../../activity/activityReferences.js';
import {documentIdSchema} from '../../domain/ids.js';

export const activityKind = {
  targetFields: {ownerId: documentIdSchema, activityId: documentIdSchema},

  async readTarget({firestore, userId, target}) {
    const item = (
      await getFeedItemReference({firestore, ...target}, userId).get()
    ).data();
    return item
      ? {
          reportedUserId: item.ownerId,
          content: {title: item.title, text: item.text},
        }
      : null;
  },
};
