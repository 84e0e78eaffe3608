import {hashKey, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '../../services/ServicesContext';
import {useSession} from '../session/SessionContext';
import {callFunction} from './callFunction';

/**
 * Queries the rate-limited callable `name`, and returns `{data, error, retry}`. A new
 * `input` waits for the running call, because overlapping calls block each other
 * for seconds on the lock of the member's counter. Other options are react-query's.
 */
export function useSerialQuery({name, input, ...options}) {
  const {backend} = useServices();
  const {userId} = useSession();
  const [activeInput, setActiveInput] = useState(input);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: [name, userId, activeInput],
    queryFn: () => callFunction(backend, name, activeInput),
    // Each automatic request would count toward the rate limit.
    retry: false,
    ...options,
  });

  if (!isFetching && hashKey([input]) !== hashKey([activeInput])) {
    setActiveInput(input);
  }
  return {data, error, retry: refetch};
}
