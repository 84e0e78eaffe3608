import {useQueryClient} from '@tanstack/react-query';

import {useFunctionMutation} from './backend/useFunctionMutation';
import {useFunctionQuery} from './backend/useFunctionQuery';

const QUERY_NAME = 'listGroupReports';

/** Returns `{data, error, retry}` of a group's open reports. Requires a moderator. */
export function useGroupReports(groupId) {
  return useFunctionQuery({name: QUERY_NAME, input: {groupId}});
}

export function useCreateReport() {
  const queryClient = useQueryClient();
  return useFunctionMutation('createReport', {
    onSuccess: () => queryClient.invalidateQueries({queryKey: [QUERY_NAME]}),
  });
}
