import {collection, query, where} from 'firebase/firestore';

import {useLiveQuery} from '../liveQuery';

/** Listens to the published items and tombstones of `collectionName`. */
export function usePublishedDocuments(collectionName) {
  return useLiveQuery({
    key: ['publishedContent', collectionName],
    createSource: (firestore) => collection(firestore, collectionName),
  });
}

/** Listens to the revisions and drafts of `collectionName`. Requires the `editor` role. */
export function useContentEdits(collectionName) {
  return useLiveQuery({
    key: ['contentEdits', collectionName],
    createSource: (firestore) =>
      query(
        collection(firestore, 'contentEdits'),
        where('collection', '==', collectionName),
      ),
  });
}
