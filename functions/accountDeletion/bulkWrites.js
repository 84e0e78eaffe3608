const BATCH_SIZE = 300;

/** Calls `writeChange(batch, reference)` for each result. The change must take the document out of `query`. */
async function drainQuery(query, writeChange) {
  let page;
  do {
    page = await query.select().limit(BATCH_SIZE).get();
    if (!page.empty) {
      const batch = query.firestore.batch();
      page.docs.forEach(({ref}) => writeChange(batch, ref));
      await batch.commit();
    }
  } while (page.size === BATCH_SIZE);
}

export function deleteResults(query) {
  return drainQuery(query, (batch, reference) => batch.delete(reference));
}

export function updateResults(query, changes) {
  return drainQuery(query, (batch, reference) =>
    batch.update(reference, changes),
  );
}

/** Deletes the document after its descendants, so that a query still finds it after an interruption. */
export async function deleteDocumentTree(reference) {
  for (const collection of await reference.listCollections()) {
    await reference.firestore.recursiveDelete(collection);
  }
  await reference.firestore.recursiveDelete(reference);
}
