import {createVersion, stampRecord} from '@streamside/functions/domain/records';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {adminFirestore} from './admin.mjs';

// Older than every version that a device creates, so any edit replaces it.
const SEED_VERSION = createVersion({time: 1, deviceId: 'seed', sequence: 0});

/**
 * Returns `fields` in the format of a synced document of `collection`.
 * `updatedAt` is in epoch milliseconds and defaults to the server's time.
 */
export function createSyncedDocument(collection, {updatedAt, ...fields}) {
  return {
    ...stampRecord(collection, fields, SEED_VERSION),
    updatedAt:
      updatedAt === undefined
        ? FieldValue.serverTimestamp()
        : Timestamp.fromMillis(updatedAt),
  };
}

/** Writes `user` to `users/{uid}`. */
export async function writeUser(uid, user) {
  await adminFirestore
    .doc(`users/${uid}`)
    .set(createSyncedDocument('users', user));
}

/** Writes `records`, `{<collection>: [{id, ...fields}]}`, under `users/{uid}`. */
export async function writeRecords(uid, records) {
  const writer = adminFirestore.bulkWriter({throttling: false});
  const writes = Object.entries(records).flatMap(([collection, items]) =>
    items.map(({id, ...fields}) =>
      writer.set(
        adminFirestore.doc(`users/${uid}/${collection}/${id}`),
        createSyncedDocument(collection, fields),
      ),
    ),
  );
  // close() never rejects, so a failure shows only in its write's promise.
  await Promise.all([...writes, writer.close()]);
}
