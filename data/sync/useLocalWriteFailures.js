import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

/** Calls `onFailure(error)` whenever a `useStoreMutation` write fails. */
export function useLocalWriteFailures(onFailure) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({mutation, action}) => {
        if (action?.type === 'error' && mutation.meta?.isLocalWrite) {
          onFailure(action.error);
        }
      }),
    [queryClient, onFailure],
  );
}
