import {FieldValue} from 'firebase-admin/firestore';

import {listSchemas} from '../domain/collections.js';
import {DELETED_RETENTION_DAYS} from '../domain/records.js';

const RETENTION_MS = DELETED_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Replaces a document with a tombstone, unless it changed after `snapshot`. */
function clearDocument(firestore, snapshot) {
  return firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(snapshot.ref);
    if (current.updateTime?.isEqual(snapshot.updateTime)) {
      transaction.set(snapshot.ref, {
        versions: current.get('versions'),
        clearedAt: current.readTime.toMillis(),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

async function clearHabitLogs(firestore, habitSnapshot) {
  const logs = await habitSnapshot.ref.parent.parent
    .collection('habitLogs')
    .where('habitId', '==', habitSnapshot.id)
    .get();
  for (const logSnapshot of logs.docs) {
    await clearDocument(firestore, logSnapshot);
  }
}

/** Clears the content of every record deleted longer ago than the retention period. */
export async function clearDeletedRecords({firestore, now}) {
  const schemas = listSchemas().filter(
    ({scope, writer}) => scope === 'account' && writer === 'owner',
  );
  for (const {name} of schemas) {
    const expired = await firestore
      .collectionGroup(name)
      .where('deletedAt', '<=', now - RETENTION_MS)
      .select()
      .get();
    for (const snapshot of expired.docs) {
      if (name === 'habits') {
        await clearHabitLogs(firestore, snapshot);
      }
      await clearDocument(firestore, snapshot);
    }
  }
}
