import {onDocumentCreated} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import {z} from 'zod';

import {
  createCallable,
  createPublicCallable,
} from '../callable/createCallable.js';
import {documentIdSchema} from '../domain/ids.js';
import {continueAccountDeletions, hideAccount} from './continueDeletion.js';
import {deleteAccount} from './deleteAccount.js';
import {getAccountStatus} from './getAccountStatus.js';

export function createAccountDeletionFunctions({
  firestore,
  auth,
  mediaBucket,
  mediaSecrets: secrets = [],
}) {
  const dependencies = {firestore, auth};
  return {
    deleteAccount: createCallable({
      schema: z.object({}),
      handler: deleteAccount,
      dependencies,
      allowsSuspended: true,
    }),
    hideDeletedAccount: onDocumentCreated(
      {document: 'accountDeletions/{userId}', retry: true, timeoutSeconds: 540},
      ({params, data}) =>
        hideAccount({
          ...dependencies,
          userId: params.userId,
          requestedAt: data.get('requestedAt'),
          now: Date.now(),
        }),
    ),
    getAccountStatus: createPublicCallable({
      schema: z.object({userId: documentIdSchema}),
      handler: getAccountStatus,
      dependencies,
    }),
    continueAccountDeletions: onSchedule(
      {schedule: 'every 60 minutes', timeoutSeconds: 1800, secrets},
      () =>
        continueAccountDeletions({
          ...dependencies,
          mediaBucket,
          now: Date.now(),
        }),
    ),
  };
}
