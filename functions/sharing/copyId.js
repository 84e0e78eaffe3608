import {createHash} from 'node:crypto';

/** Returns the ID of every copy of an owner's record. A tombstone keeps it, so it names no member. */
export function getCopyId(ownerId, recordId) {
  return createHash('sha256').update(`${ownerId}/${recordId}`).digest('hex');
}
