import {FieldValue} from 'firebase-admin/firestore';

import {applyChanges} from '../domain/records.js';

/** Returns the fields that replace a removed document. Devices pull by `updatedAt`, so they would not notice a deletion. */
export function createTombstone(now) {
  return {clearedAt: now, updatedAt: FieldValue.serverTimestamp()};
}

/** Returns `changes` with the field versions that make the owner's devices accept them. */
export function addVersions({collection, record, changes, now}) {
  const stamp = {time: now, deviceId: 'server', sequence: 0};
  const {versions = {}} = applyChanges({collection, record, changes, stamp});
  return {...changes, versions};
}
