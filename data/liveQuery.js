import {
  hashKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {onSnapshot, QuerySnapshot} from 'firebase/firestore';
import {useEffect, useEffectEvent, useState} from 'react';

import {useServices} from '../services/ServicesContext';

function convertSnapshot(snapshot) {
  if (snapshot instanceof QuerySnapshot) {
    return snapshot.docs.map(convertSnapshot);
  }
  return snapshot.exists() ? {...snapshot.data(), id: snapshot.id} : null;
}

export function getLiveQueryKey(key) {
  return ['live', ...key];
}

/**
 * Listens to `createSource(firestore)`, a query or a document reference, while
 * mounted. `key` lists every value that the source depends on. Returns
 * `{data, error, retry}`: `data` is undefined until the server answers, then an
 * array of `{id, ...fields}`, one such object, or null for an absent document.
 * Other options, such as `select` and `placeholderData`, are react-query's, as
 * is the result's `isPlaceholderData`.
 */
export function useLiveQuery({key, createSource, enabled = true, ...options}) {
  const {backend} = useServices();
  const queryClient = useQueryClient();
  const [failure, setFailure] = useState(null);
  const queryKey = getLiveQueryKey(key);
  const queryHash = hashKey(queryKey);
  const {data, isPlaceholderData} = useQuery({
    queryKey,
    queryFn: skipToken,
    ...options,
  });
  const error = failure?.queryHash === queryHash ? failure.error : null;

  const startListener = useEffectEvent(() =>
    onSnapshot(
      createSource(backend.firestore),
      {includeMetadataChanges: true},
      (snapshot) => {
        // A cached snapshot can be empty or partial.
        if (!snapshot.metadata.fromCache) {
          queryClient.setQueryData(queryKey, convertSnapshot(snapshot));
        }
      },
      (listenerError) => setFailure({queryHash, error: listenerError}),
    ),
  );

  useEffect(() => {
    if (enabled && !error) {
      return startListener();
    }
  }, [queryHash, enabled, error]);

  return {data, isPlaceholderData, error, retry: () => setFailure(null)};
}
