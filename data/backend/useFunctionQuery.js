import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../services/useIsOnline';
import {useSession} from '../session/SessionContext';
import {callFunction} from './callFunction';

/**
 * Calls the callable `name` with `input` while online, and returns `{data, error, retry}`.
 * `key` is the prefix of the query's key. Other options are react-query's.
 */
export function useFunctionQuery({name, input, key = [name], ...options}) {
  const {backend} = useServices();
  const {userId} = useSession();
  const {data, error, refetch} = useQuery({
    queryKey: [...key, userId, input],
    queryFn: () => callFunction(backend, name, input),
    enabled: useIsOnline(),
    retry: false,
    ...options,
  });
  return {data, error, retry: refetch};
}
