import {getSchema} from '@streamside/functions/domain/collections';

function getPartitionKey(collection, id) {
  return `records/${collection}/${getSchema(collection).getPartition(id)}`;
}

/**
 * Keeps records in partitions, one storage value each, read on first use and
 * then cached. Calls must not overlap. `storedKeys` lists the keys of `storage`.
 */
export function createRecordStorage(storage, storedKeys) {
  const partitionKeys = new Set(
    storedKeys.filter((key) => key.startsWith('records/')),
  );
  const partitions = new Map();

  async function loadPartitions(keys) {
    const unreadKeys = [...new Set(keys)].filter(
      (key) => partitionKeys.has(key) && !partitions.has(key),
    );
    if (unreadKeys.length > 0) {
      const values = await storage.getMany(unreadKeys);
      unreadKeys.forEach((key) => partitions.set(key, JSON.parse(values[key])));
    }
  }

  /** Returns the record, or undefined, for each of `ids`. */
  async function readRecords(collection, ids) {
    const keys = ids.map((id) => getPartitionKey(collection, id));
    await loadPartitions(keys);
    return ids.map((id, index) => partitions.get(keys[index])?.[id]);
  }

  /** Reads only the partitions that can hold an ID starting with `idPrefix`. */
  async function readRecordsByPrefix(collection, idPrefix) {
    const keyPrefix = `records/${collection}/${idPrefix}`;
    const keys = [...partitionKeys].filter(
      (key) => key.startsWith(keyPrefix) || keyPrefix.startsWith(key),
    );
    await loadPartitions(keys);
    return keys
      .flatMap((key) => Object.values(partitions.get(key)))
      .filter(({id}) => id.startsWith(idPrefix));
  }

  /** Saves `records` and `otherEntries` in one atomic storage write. */
  async function writeRecords(collection, records, otherEntries = {}) {
    const keys = records.map(({id}) => getPartitionKey(collection, id));
    await loadPartitions(keys);
    const changedPartitions = new Map(
      [...new Set(keys)].map((key) => [key, {...partitions.get(key)}]),
    );
    records.forEach((record, index) => {
      changedPartitions.get(keys[index])[record.id] = record;
    });

    const entries = {...otherEntries};
    changedPartitions.forEach((partition, key) => {
      entries[key] = JSON.stringify(partition);
    });
    await storage.setMany(entries);

    changedPartitions.forEach((partition, key) => {
      partitionKeys.add(key);
      partitions.set(key, partition);
    });
  }

  return {readRecords, readRecordsByPrefix, writeRecords};
}
