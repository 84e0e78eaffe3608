import {createHash} from 'node:crypto';
import stringifyStably from 'fast-json-stable-stringify';
import {FieldValue} from 'firebase-admin/firestore';
import {readContent} from './readContent.mjs';

function hashFields(fields) {
  return createHash('sha256').update(stringifyStably(fields)).digest('hex');
}

/**
 * `starterHash` is the hash of the fields as last published. Stored fields with
 * another hash were edited, or replaced with a tombstone, by an editor.
 */
function decideOutcome(storedDocument, fileHash) {
  if (!storedDocument) {
    return 'created';
  }
  const {starterHash, updatedAt, ...storedFields} = storedDocument;
  if (hashFields(storedFields) !== starterHash) {
    return 'skipped';
  }
  return starterHash === fileHash ? 'unchanged' : 'updated';
}

function publishItem(firestore, {documentPath, fields}) {
  const reference = firestore.doc(documentPath);
  const starterHash = hashFields(fields);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const outcome = decideOutcome(snapshot.data(), starterHash);
    if (outcome === 'created' || outcome === 'updated') {
      transaction.set(reference, {
        ...fields,
        starterHash,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return outcome;
  });
}

/** Publishes the items of `contentDirectory` and returns the count of each outcome. */
export async function publishContent(firestore, contentDirectory) {
  const counts = {created: 0, updated: 0, unchanged: 0, skipped: 0};
  for (const item of await readContent(contentDirectory)) {
    const outcome = await publishItem(firestore, item);
    counts[outcome] += 1;
  }
  return counts;
}
