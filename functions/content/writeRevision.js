import {createRefusal} from '../callable/refusal.js';
import {createHashId} from '../documents/createHashId.js';

/**
 * Advances an item's revision from `input.baseRevision`, stores `draft` (fields
 * or null), and runs the optional `writePublished(transaction, snapshot)` in the
 * same transaction. Resolves `{revision}`. A repeated request writes nothing.
 */
export function writeRevision({
  firestore,
  input,
  now,
  action,
  draft,
  writePublished,
}) {
  const {collection, itemId, baseRevision} = input;
  const revision = baseRevision + 1;
  const requestHash = createHashId(JSON.stringify([action, input]));

  return firestore.runTransaction(async (transaction) => {
    const [edit, published] = await transaction.getAll(
      firestore.doc(`contentEdits/${collection}_${itemId}`),
      firestore.doc(`${collection}/${itemId}`),
    );
    if (edit.get('requestHash') === requestHash) {
      return {revision};
    }
    const storedRevision = edit.get('revision') ?? 0;
    if (storedRevision !== baseRevision) {
      throw createRefusal({
        code: 'aborted',
        reason: 'revision-conflict',
        message: `baseRevision must be ${storedRevision}, received ${baseRevision}`,
      });
    }
    await writePublished?.(transaction, published);
    transaction.set(edit.ref, {
      collection,
      itemId,
      revision,
      draft,
      requestHash,
      editedAt: now,
    });
    return {revision};
  });
}
