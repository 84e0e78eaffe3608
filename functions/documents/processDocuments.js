import {readPages} from './readPages.js';

export const CONCURRENT_DOCUMENT_COUNT = 20;

function throwIfAnyFailed(errors, documentCount) {
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${documentCount} documents failed, first with: ${errors[0].message}`,
    );
  }
}

/**
 * Awaits `processDocument(snapshot)` for each of `snapshots` in order. One failure
 * does not stop the others; the failures reject together at the end.
 */
export async function processDocuments(snapshots, processDocument) {
  const errors = [];
  for (const snapshot of snapshots) {
    await processDocument(snapshot).catch((error) => errors.push(error));
  }
  throwIfAnyFailed(errors, snapshots.length);
}

/**
 * Like `processDocuments`, for any number of results of `queries`. It holds one
 * page at a time, and processes that page's documents concurrently.
 */
export async function processQueries(queries, processDocument) {
  const errors = [];
  let documentCount = 0;
  for (const query of queries) {
    for await (const page of readPages(query, CONCURRENT_DOCUMENT_COUNT)) {
      documentCount += page.length;
      await Promise.all(
        page.map((snapshot) =>
          processDocument(snapshot).catch((error) => errors.push(error)),
        ),
      );
    }
  }
  throwIfAnyFailed(errors, documentCount);
}
