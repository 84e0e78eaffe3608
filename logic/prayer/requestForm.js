import {z} from 'zod';

import {createTextSchema} from '../forms/textSchema';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 60;
export const MAX_DETAILS_LENGTH = 5000;
// Together these two keep a request below Firestore's 1 MiB in any script.
export const MAX_NOTE_LENGTH = 1000;
export const MAX_UPDATE_COUNT = 200;

const tooLongKey = 'prayer.errors.tooLong';

export const requestSchema = z.object({
  title: createTextSchema({
    maxLength: MAX_TITLE_LENGTH,
    requiredKey: 'prayer.errors.titleRequired',
    tooLongKey,
  }),
  details: createTextSchema({maxLength: MAX_DETAILS_LENGTH, tooLongKey}),
  requestedForName: createTextSchema({maxLength: MAX_NAME_LENGTH, tooLongKey}),
  osis: z.string(),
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
export function getRequestValues({title, details, requestedForName, osis}) {
  return {
    title: title ?? '',
    details: details ?? '',
    requestedForName: requestedForName ?? '',
    osis: osis ?? '',
  };
}

export function buildNewRequest({values, userId, now}) {
  return {
    ...getRequestValues(values),
    addedById: userId,
    visibility: 'private',
    audienceIds: [],
    status: 'open',
    createdAt: now,
  };
}

/** Returns only the `values` that differ from `initialValues`. */
export function buildRequestChanges({initialValues, values}) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== initialValues[field],
    ),
  );
}
