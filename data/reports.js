import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useServices} from '../services/ServicesContext';
import {useIsOnline} from '../services/useIsOnline';
import {callFunction} from './backend/callFunction';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useSession} from './session/SessionContext';

const QUERY_NAME = 'groupReports';

/** Returns `{data, error, retry}` of a group's open reports. Requires a moderator. */
export function useGroupReports(groupId) {
  const {backend} = useServices();
  const {data, error, refetch} = useQuery({
    queryKey: [QUERY_NAME, useSession().userId, groupId],
    queryFn: () => callFunction(backend, 'listGroupReports', {groupId}),
    enabled: useIsOnline(),
    retry: false,
  });
  return {data, error, retry: refetch};
}

export function useCreateReport() {
  const queryClient = useQueryClient();
  return useFunctionMutation('createReport', {
    onSuccess: () => queryClient.invalidateQueries({queryKey: [QUERY_NAME]}),
  });
}
