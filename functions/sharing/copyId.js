import {createHashId} from '../documents/createHashId.js';

/** Returns the ID of every copy of an owner's record. A tombstone keeps it, so it names no member. */
export function getCopyId(ownerId, recordId) {
  return createHashId(`${ownerId}/${recordId}`);
}
