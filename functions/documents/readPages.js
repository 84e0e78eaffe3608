/** Yields the results of `query` in lists of at most `pageSize`. A `select` must include the query's ordered fields. */
export async function* readPages(query, pageSize) {
  let {docs} = await query.limit(pageSize).get();
  yield docs;
  while (docs.length === pageSize) {
    ({docs} = await query.startAfter(docs.at(-1)).limit(pageSize).get());
    yield docs;
  }
}
