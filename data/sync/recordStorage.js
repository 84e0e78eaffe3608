import {getSchema} from '@streamside/functions/domain/collections';

function getPartitionKey(collection, id) {
  return `records/${collection}/${getSchema(collection).getPartition(id)}`;
}

function getDetailsKey(collection, id) {
  return `details/${collection}/${id}`;
}

function hasDetails(collection) {
  return getSchema(collection).detailFields.length > 0;
}

function splitRecord(collection, record) {
  const summary = {...record};
  const details = {};
  for (const field of getSchema(collection).detailFields) {
    details[field] = record[field];
    delete summary[field];
  }
  return {summary, details};
}

/**
 * Keeps records in partitions, one storage value each, read on first use and
 * then cached. A record's `detailFields` have their own value, which is not
 * cached. Calls must not overlap. `storedKeys` lists the keys of `storage`.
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

  /** Returns the record without its `detailFields`, or undefined, for each of `ids`. */
  async function readSummaries(collection, ids) {
    const keys = ids.map((id) => getPartitionKey(collection, id));
    await loadPartitions(keys);
    return ids.map((id, index) => partitions.get(keys[index])?.[id]);
  }

  /** Returns the whole record, or undefined, for each of `ids`. */
  async function readRecords(collection, ids) {
    const summaries = await readSummaries(collection, ids);
    if (!hasDetails(collection) || !summaries.some(Boolean)) {
      return summaries;
    }
    const keys = ids.map((id) => getDetailsKey(collection, id));
    const values = await storage.getMany(keys);
    return summaries.map(
      (summary, index) =>
        summary && {...summary, ...JSON.parse(values[keys[index]])},
    );
  }

  /** Reads only the partitions that can hold an ID starting with `idPrefix`. */
  async function readSummariesByPrefix(collection, idPrefix) {
    const keyPrefix = `records/${collection}/${idPrefix}`;
    const keys = [...partitionKeys].filter(
      (key) => key.startsWith(keyPrefix) || keyPrefix.startsWith(key),
    );
    await loadPartitions(keys);
    return keys
      .flatMap((key) => Object.values(partitions.get(key)))
      .filter(({id}) => id.startsWith(idPrefix));
  }

  /** Saves each `{collection, record}` and `otherEntries` in one atomic storage write. */
  async function writeRecords(writes, otherEntries = {}) {
    const keys = writes.map(({collection, record}) =>
      getPartitionKey(collection, record.id),
    );
    await loadPartitions(keys);
    const changedPartitions = new Map(
      [...new Set(keys)].map((key) => [key, {...partitions.get(key)}]),
    );
    const entries = {...otherEntries};
    writes.forEach(({collection, record}, index) => {
      const partition = changedPartitions.get(keys[index]);
      if (hasDetails(collection)) {
        const {summary, details} = splitRecord(collection, record);
        partition[record.id] = summary;
        entries[getDetailsKey(collection, record.id)] = JSON.stringify(details);
      } else {
        partition[record.id] = record;
      }
    });
    changedPartitions.forEach((partition, key) => {
      entries[key] = JSON.stringify(partition);
    });
    await storage.setMany(entries);

    changedPartitions.forEach((partition, key) => {
      partitionKeys.add(key);
      partitions.set(key, partition);
    });
  }

  /**
   * Removes the records whose ID starts with `idPrefix`, and `otherKeys`, in one
   * atomic storage write. Their partitions must hold no other record. Returns their IDs.
   */
  async function removeRecordsByPrefix(collection, idPrefix, otherKeys) {
    const records = await readSummariesByPrefix(collection, idPrefix);
    const ids = records.map(({id}) => id);
    const keys = new Set(ids.map((id) => getPartitionKey(collection, id)));
    const detailsKeys = hasDetails(collection)
      ? ids.map((id) => getDetailsKey(collection, id))
      : [];
    await storage.removeMany([...keys, ...detailsKeys, ...otherKeys]);

    keys.forEach((key) => {
      partitionKeys.delete(key);
      partitions.delete(key);
    });
    return ids;
  }

  return {
    readRecords,
    readSummaries,
    readSummariesByPrefix,
    removeRecordsByPrefix,
    writeRecords,
  };
}
