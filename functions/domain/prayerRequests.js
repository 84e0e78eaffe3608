import {z} from 'zod';

import {isDocumentId} from './ids.js';
import {isLiveRecord} from './records.js';
import {sharedInstantSchema} from './sharing.js';

// Together these two keep a request below Firestore's 1 MiB in any script.
export const MAX_NOTE_LENGTH = 1000;
export const MAX_UPDATE_COUNT = 200;

export const VISIBILITIES = ['private', 'groups', 'friends'];

// Rules cannot iterate a map, so a stored update can have any shape.
const sharedUpdateSchema = z.object({
  text: z.string().min(1).max(MAX_NOTE_LENGTH),
  createdAt: sharedInstantSchema,
});

/** Returns the IDs that `request` selects for `visibility`, which is `groups` or `friends`. */
export function listAudienceIds(request, visibility) {
  return request?.visibility === visibility
    ? [...new Set(request.audienceIds)].filter(isDocumentId)
    : [];
}

export function hasAudience(request) {
  return request?.visibility !== 'private' && request?.audienceIds?.length > 0;
}

/** Archiving or deleting a request withdraws it and keeps its audience, for restoring. */
export function isSharedRequest(request) {
  return (
    hasAudience(request) &&
    isLiveRecord(request) &&
    request.status !== 'archived'
  );
}

function selectValidUpdates(updates = {}) {
  const entries = Object.entries(updates)
    .map(([id, update]) => [id, sharedUpdateSchema.safeParse(update).data])
    .filter(([id, update]) => isDocumentId(id) && update)
    .sort(([, first], [, second]) => second.createdAt - first.createdAt);
  return Object.fromEntries(entries.slice(0, MAX_UPDATE_COUNT));
}

/** Returns the fields of `request` that its audiences read. `ownerId` and `requestId` come from its path. */
export function buildSharedContent({request, ownerId, requestId}) {
  const isAnswered = request.status === 'answered';
  return {
    addedById: ownerId,
    requestId,
    title: request.title,
    details: request.details,
    requestedForName: request.requestedForName,
    osis: request.osis,
    status: request.status,
    answerNote: isAnswered ? (request.answerNote ?? '') : '',
    answeredAt: isAnswered
      ? sharedInstantSchema.parse(request.answeredAt)
      : null,
    createdAt: sharedInstantSchema.parse(request.createdAt),
    updates: selectValidUpdates(request.updates),
  };
}
