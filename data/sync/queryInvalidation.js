/** Returns the key prefix of every query that reads the given records. */
export function getRecordsQueryKey({userId, collection, idPrefix}) {
  return ['records', userId, collection, idPrefix];
}

/** Refetches the queries that read a record whenever `store` changes it. */
export function invalidateQueriesOnChange({store, userId, queryClient}) {
  return store.subscribe(({collection, ids}) => {
    const filters = {
      queryKey: ['records', userId, collection],
      predicate: ({queryKey: [, , , idPrefix]}) =>
        ids.some((id) => id.startsWith(idPrefix)),
    };
    // Invalidation alone would reuse a first fetch that read the older record.
    queryClient.cancelQueries(filters);
    queryClient.invalidateQueries(filters);
  });
}
