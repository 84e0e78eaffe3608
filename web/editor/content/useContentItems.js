import {useMemo} from 'react';

import {
  useContentEdits,
  usePublishedDocuments,
} from '../../../data/editor/contentDocuments';
import {useUnsavedWork} from '../../../data/editor/unsavedWork';
import {joinContentItems} from './contentItems';

/** Returns `{data, error, retry}` of the result of `joinContentItems`. */
export function useContentItems(collection) {
  const documentQuery = usePublishedDocuments(collection);
  const editQuery = useContentEdits(collection);
  const {data: unsavedRecords} = useUnsavedWork(collection);
  const documents = documentQuery.data;
  const edits = editQuery.data;
  const data = useMemo(
    () =>
      documents &&
      edits &&
      unsavedRecords &&
      joinContentItems({collection, documents, edits, unsavedRecords}),
    [collection, documents, edits, unsavedRecords],
  );

  return {
    data,
    error: documentQuery.error ?? editQuery.error,
    retry() {
      documentQuery.retry();
      editQuery.retry();
    },
  };
}
