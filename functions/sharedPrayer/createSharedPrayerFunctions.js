import {onDocumentWritten} from 'firebase-functions/firestore';
import {z} from 'zod';

import {withdrawStaleAnswer} from '../activity/withdrawStaleAnswer.js';
import {createCallable} from '../callable/createCallable.js';
import {documentIdSchema, generatedIdSchema} from '../domain/ids.js';
import {handleCommitWrite, handleRequestWrite} from './handlePrayerWrites.js';
import {removeGroupPrayer} from './removeGroupPrayer.js';

export function createSharedPrayerFunctions({firestore}) {
  return {
    handleRequestWrite: onDocumentWritten(
      {document: 'users/{ownerId}/prayerRequests/{requestId}', retry: true},
      async ({params, data}) => {
        const write = {
          firestore,
          ...params,
          before: data.before.data(),
          after: data.after.data(),
          now: Date.now(),
        };
        await handleRequestWrite(write);
        await withdrawStaleAnswer(write);
      },
    ),
    handleCommitWrite: onDocumentWritten(
      {document: 'users/{userId}/prayerCommits/{commitId}', retry: true},
      ({params: {userId}, data}) =>
        handleCommitWrite({
          firestore,
          userId,
          commit: {...data.before.data(), ...data.after.data()},
          now: Date.now(),
        }),
    ),
    removeGroupPrayer: createCallable({
      schema: z.object({
        groupId: generatedIdSchema,
        ownerId: documentIdSchema,
        requestId: documentIdSchema,
      }),
      handler: removeGroupPrayer,
      dependencies: {firestore},
    }),
  };
}
