import {
  CONCURRENT_DOCUMENT_COUNT,
  processQueries,
} from '../../../functions/documents/processDocuments';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const DOCUMENT_COUNT = 2 * CONCURRENT_DOCUMENT_COUNT + 1;
const firestore = createIsolatedFirestore();

/** Resolves a query over documents that all have the same value in its ordered field. */
async function createQuery(collectionId) {
  const collection = firestore.collection(collectionId);
  const batch = firestore.batch();
  for (let index = 0; index < DOCUMENT_COUNT; index += 1) {
    batch.set(collection.doc(), {deletedAt: 1});
  }
  await batch.commit();
  return collection.where('deletedAt', '<=', 1).select('deletedAt');
}

test('processes every page when each document leaves the results', async () => {
  const query = await createQuery('deleted');

  await processQueries([query], ({ref}) => ref.delete());

  expect((await query.get()).size).toBe(0);
});

test('processes each document once when every one fails', async () => {
  const query = await createQuery('failed');

  const result = processQueries([query], () => Promise.reject(new Error('x')));

  await expect(result).rejects.toThrow(
    `${DOCUMENT_COUNT} of ${DOCUMENT_COUNT} documents failed`,
  );
});
