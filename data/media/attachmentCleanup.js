import {getSchema} from '@streamside/functions/domain/collections';

import {listPossiblePaths} from './localMedia';

const PATH_PREFIX = 'attachments.';

async function listRemovedIds(store, collection, record) {
  if (!record.clearedAt) {
    const attachments = record.attachments ?? {};
    return Object.keys(attachments).filter((id) => !attachments[id]);
  }
  // A tombstone has no content, but its versions still name each attachment.
  const {versions = {}} = await store.getRecord(collection, record.id);
  return Object.keys(versions)
    .filter((path) => path.startsWith(PATH_PREFIX))
    .map((path) => path.slice(PATH_PREFIX.length));
}

/**
 * Deletes this device's copy of each attachment that another device removes, or
 * whose record the server clears. Returns the function that stops it.
 */
export function startAttachmentCleanup({userId, store, mediaStore, onError}) {
  const cleanedIds = new Set();
  let isStopped = false;

  async function cleanRecords(collection, ids) {
    const changedIds = new Set(ids);
    const records = await store.listRecords(
      collection,
      ids.length === 1 ? ids[0] : '',
    );
    for (const record of records.filter(({id}) => changedIds.has(id))) {
      const removedIds = await listRemovedIds(store, collection, record);
      for (const id of removedIds.filter((other) => !cleanedIds.has(other))) {
        cleanedIds.add(id);
        await Promise.all(
          listPossiblePaths(userId, id).map(mediaStore.removeLocalCopy),
        );
      }
    }
  }

  const unsubscribe = store.subscribe(({collection, ids}) => {
    const {mapFields} = getSchema(collection);
    if (ids.length > 0 && mapFields.includes('attachments')) {
      // Reads reject once the session has closed the store.
      cleanRecords(collection, ids).catch(
        (error) => isStopped || onError(error),
      );
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
