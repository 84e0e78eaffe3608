/**
 * Returns `readRecord(collection, id)`, whose consecutive calls share one
 * `runExclusive` and one `readRecords(collection, ids)`, and `closeBatch()`.
 * Call that before queuing any other operation, so that a later read follows it.
 */
export function createBatchedReads({runExclusive, readRecords}) {
  let openBatch = null;

  function closeBatch() {
    openBatch = null;
  }

  function createBatch(collection) {
    const batch = {collection, ids: []};
    batch.records = runExclusive(() => {
      batch.isClosed = true;
      return readRecords(collection, batch.ids);
    }).finally(() => {
      // A batch whose lock failed never started.
      batch.isClosed = true;
    });
    return batch;
  }

  async function readRecord(collection, id) {
    if (openBatch?.collection !== collection || openBatch.isClosed) {
      openBatch = createBatch(collection);
    }
    const {ids, records} = openBatch;
    const index = ids.push(id) - 1;
    return (await records)[index] ?? null;
  }

  return {readRecord, closeBatch};
}
