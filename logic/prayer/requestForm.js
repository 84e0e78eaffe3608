import {
  hasAudience,
  MAX_NOTE_LENGTH,
  VISIBILITIES,
} from '@streamside/functions/domain/prayerRequests';
import {MAX_AUDIENCE_SIZE} from '@streamside/functions/domain/sharing';
import {z} from 'zod';

import {createTextSchema} from '../forms/textSchema';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 60;
export const MAX_DETAILS_LENGTH = 5000;

const tooLongKey = 'prayer.errors.tooLong';

export const requestSchema = z
  .object({
    title: createTextSchema({
      maxLength: MAX_TITLE_LENGTH,
      requiredKey: 'prayer.errors.titleRequired',
      tooLongKey,
    }),
    details: createTextSchema({maxLength: MAX_DETAILS_LENGTH, tooLongKey}),
    requestedForName: createTextSchema({
      maxLength: MAX_NAME_LENGTH,
      tooLongKey,
    }),
    osis: z.string(),
    visibility: z.enum(VISIBILITIES).default('private'),
    audienceIds: z
      .array(z.string())
      .max(MAX_AUDIENCE_SIZE, 'sharedPrayer.editor.audienceTooLarge')
      .default([]),
  })
  .refine((values) => values.visibility === 'private' || hasAudience(values), {
    path: ['audienceIds'],
    error: 'sharedPrayer.editor.audienceRequired',
  });

export const updateSchema = z.object({
  text: createTextSchema({
    maxLength: MAX_NOTE_LENGTH,
    requiredKey: 'prayer.errors.updateRequired',
    tooLongKey,
  }),
});

export const answerSchema = z.object({
  text: createTextSchema({maxLength: MAX_NOTE_LENGTH, tooLongKey}),
});

/** Returns the form values of a request, or of the route params that prefill one. */
export function getRequestValues(request) {
  const {title, details, requestedForName, osis, visibility, audienceIds} =
    request;
  return {
    title: title ?? '',
    details: details ?? '',
    requestedForName: requestedForName ?? '',
    osis: osis ?? '',
    visibility: hasAudience(request) ? visibility : 'private',
    audienceIds: hasAudience(request) ? audienceIds : [],
  };
}

export function buildNewRequest({values, userId, now}) {
  return {
    ...getRequestValues(values),
    addedById: userId,
    status: 'open',
    createdAt: now,
  };
}
