import {useQueryClient} from '@tanstack/react-query';

import {useFunctionMutation} from '../backend/useFunctionMutation';
import {useFunctionQuery} from '../backend/useFunctionQuery';

const QUERY_NAME = 'moderationQueue';

/** Returns `{data, error, retry}` of the list that the callable `functionName` resolves. */
export function useModerationQueue(functionName) {
  return useFunctionQuery({
    name: functionName,
    key: [QUERY_NAME, functionName],
  });
}

export function useModerationMutation(functionName) {
  const queryClient = useQueryClient();
  return useFunctionMutation(functionName, {
    onSettled: () => queryClient.invalidateQueries({queryKey: [QUERY_NAME]}),
  });
}
