import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../services/useIsOnline';
import {callFunction} from '../backend/callFunction';
import {useFunctionMutation} from '../backend/useFunctionMutation';
import {useToday} from '../localTime';
import {usePlanUsage} from '../plans';

export const STATUS_QUERY_KEY = ['assistantStatus'];

const EXHAUSTED_REFETCH_INTERVAL_MS = 60_000;

/** Queries `{isAvailable, providerName, hasConsent, limit, remainingCount, resetsAt}`. */
export function useAssistantStatus() {
  const {backend} = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const limit = usePlanUsage().limits.assistantRequestCount;
  const statusQuery = useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => callFunction(backend, 'getAssistantStatus'),
    enabled: useIsOnline(),
    retry: 1,
    // The device can reach midnight before the server does.
    refetchInterval: ({state}) =>
      state.data?.remainingCount === 0 && EXHAUSTED_REFETCH_INTERVAL_MS,
  });

  useEffect(() => {
    queryClient.invalidateQueries(
      {queryKey: STATUS_QUERY_KEY},
      {cancelRefetch: false},
    );
  }, [queryClient, today, limit]);

  return statusQuery;
}

/** Returns a mutation whose variables are `{providerName}`. A null name withdraws consent. */
export function useSetAssistantConsent() {
  const queryClient = useQueryClient();
  return useFunctionMutation('setAssistantConsent', {
    onSuccess: (_result, {providerName}) =>
      queryClient.setQueryData(
        STATUS_QUERY_KEY,
        (status) =>
          status && {
            ...status,
            hasConsent: providerName !== null,
          },
      ),
  });
}
