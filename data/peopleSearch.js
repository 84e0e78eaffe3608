import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {useServices} from '../services/ServicesContext';
import {useIsOnline} from '../services/useIsOnline';
import {callFunction} from './backend/callFunction';
import {useHiddenUserIds} from './blocks';
import {useSession} from './session/SessionContext';

/** Returns `{data, error, retry}`, where `data` lists the results of the callable `searchPeople`. */
export function usePeopleSearch(text) {
  const {backend} = useServices();
  const {userId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const isOnline = useIsOnline();
  const {data, error, refetch} = useQuery({
    queryKey: ['peopleSearch', userId, text],
    queryFn: () => callFunction(backend, 'searchPeople', {text}),
    enabled: isOnline,
    placeholderData: isOnline ? keepPreviousData : undefined,
    // A cached result can predate a block.
    select: (people) =>
      people.filter((person) => !hiddenUserIds.has(person.userId)),
    // Each automatic request would count toward the rate limit.
    retry: false,
    refetchOnWindowFocus: false,
  });
  return {data, error, retry: refetch};
}
