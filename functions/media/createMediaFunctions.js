import {onSchedule} from 'firebase-functions/scheduler';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {compoundIdSchema} from '../domain/ids.js';
import {MEDIA_KINDS, STORAGE_PATH_PATTERN} from '../domain/media.js';
import {confirmMediaUpload} from './confirmMediaUpload.js';
import {deleteUnusedMedia} from './deleteUnusedMedia.js';
import {removeMedia} from './removeMedia.js';
import {MEDIA_SCOPES} from './scopes.js';
import {signMediaDownload} from './signMediaDownload.js';
import {signMediaUpload} from './signMediaUpload.js';

const pathSchema = z.object({
  storagePath: z.string().regex(STORAGE_PATH_PATTERN),
});

const uploadSchema = pathSchema.extend({
  kind: z.enum(Object.keys(MEDIA_KINDS)),
  contentType: z.string().max(64),
  bytes: z.int().positive(),
  durationSec: z.int().nonnegative().optional(),
  scope: z.object({
    type: z.enum(Object.keys(MEDIA_SCOPES)),
    id: compoundIdSchema.optional(),
  }),
});

export function createMediaFunctions({
  firestore,
  mediaBucket,
  mediaSecrets: secrets = [],
}) {
  const dependencies = {firestore, mediaBucket};

  function createMediaCallable(schema, handler, options) {
    return createCallable({schema, handler, dependencies, secrets, ...options});
  }

  return {
    signMediaUpload: createMediaCallable(uploadSchema, signMediaUpload),
    confirmMediaUpload: createMediaCallable(pathSchema, confirmMediaUpload),
    signMediaDownload: createMediaCallable(pathSchema, signMediaDownload, {
      allowsSuspended: true,
    }),
    removeMedia: createMediaCallable(pathSchema, removeMedia),
    // It follows clearDeletedRecords, which marks the files of cleared records.
    deleteUnusedMedia: onSchedule(
      {schedule: 'every day 04:00', timeoutSeconds: 1800, secrets},
      () => deleteUnusedMedia({...dependencies, now: Date.now()}),
    ),
  };
}
