import {keepPreviousData} from '@tanstack/react-query';

import {useIsOnline} from '../services/useIsOnline';
import {useSerialQuery} from './backend/useSerialQuery';
import {useHiddenUserIds} from './blocks';

/** Returns `{data, error, retry}`, where `data` lists the results of the callable `searchPeople`. */
export function usePeopleSearch(text) {
  const hiddenUserIds = useHiddenUserIds();
  const isOnline = useIsOnline();
  return useSerialQuery({
    name: 'searchPeople',
    input: {text},
    enabled: isOnline,
    placeholderData: isOnline ? keepPreviousData : undefined,
    // A cached result can predate a block.
    select: (people) =>
      people.filter((person) => !hiddenUserIds.has(person.userId)),
    refetchOnWindowFocus: false,
  });
}
