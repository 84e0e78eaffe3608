/** Resolves the snapshot of `source`, a reference or a query. `transaction` is optional. */
export function readSnapshot(source, transaction) {
  return transaction ? transaction.get(source) : source.get();
}

/** Resolves a Map from each of `keys` to the snapshot of `getReference(key)`. `reader` is a client or a transaction. */
export async function readSnapshots(reader, keys, getReference) {
  // getAll rejects an empty list.
  const snapshots =
    keys.length > 0 ? await reader.getAll(...keys.map(getReference)) : [];
  return new Map(keys.map((key, index) => [key, snapshots[index]]));
}
