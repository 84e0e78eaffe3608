import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../services/useIsOnline';
import {callFunction} from '../backend/callFunction';
import {useFunctionMutation} from '../backend/useFunctionMutation';
import {useSession} from '../session/SessionContext';

const QUERY_NAME = 'moderationQueue';

/** Returns `{data, error, retry}` of the list that the callable `functionName` resolves. */
export function useModerationQueue(functionName) {
  const {backend} = useServices();
  const {data, error, refetch} = useQuery({
    queryKey: [QUERY_NAME, useSession().userId, functionName],
    queryFn: () => callFunction(backend, functionName),
    enabled: useIsOnline(),
    retry: false,
  });
  return {data, error, retry: refetch};
}

export function useModerationMutation(functionName) {
  const queryClient = useQueryClient();
  return useFunctionMutation(functionName, {
    onSettled: () => queryClient.invalidateQueries({queryKey: [QUERY_NAME]}),
  });
}
