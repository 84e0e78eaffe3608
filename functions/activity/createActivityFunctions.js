import {
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {ENCOURAGEMENT_PHRASES} from '../domain/activities.js';
import {documentIdSchema} from '../domain/ids.js';
import {readSharedHabit} from './readSharedHabit.js';
import {rebuildActivity} from './rebuildFeedItems.js';
import {sendEncouragement} from './sendEncouragement.js';
import {withdrawDeletedHabit} from './withdrawDeletedHabit.js';

const sourceSchema = z.object({
  ownerId: documentIdSchema,
  activityId: documentIdSchema,
});

export function createActivityFunctions({firestore}) {
  const dependencies = {firestore};
  return {
    rebuildActivity: onDocumentWritten(
      {document: 'users/{ownerId}/activities/{activityId}', retry: true},
      ({params}) => rebuildActivity({firestore, ...params}),
    ),
    withdrawDeletedHabit: onDocumentUpdated(
      {document: 'users/{ownerId}/habits/{habitId}', retry: true},
      ({params, data}) =>
        withdrawDeletedHabit({firestore, ...params, after: data.after.data()}),
    ),
    sendEncouragement: createCallable({
      schema: sourceSchema.extend({phrase: z.enum(ENCOURAGEMENT_PHRASES)}),
      handler: sendEncouragement,
      dependencies,
    }),
    readSharedHabit: createCallable({
      schema: sourceSchema,
      handler: readSharedHabit,
      dependencies,
    }),
  };
}
