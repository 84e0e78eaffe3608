import {useState} from 'react';
import {useDebounce} from 'use-debounce';

import {useMyGroups} from '../../../data/groups';
import {useNearbyPeople} from '../../../data/nearby';
import {sortGroupsByName} from '../../../logic/groups/groupLists';
import {createHomeRegion} from '../../../logic/nearby/presence';

const QUERY_DELAY_MS = 300;

/** Holds the area, church and group filters, and the query that they select. */
export function useNearbySearch(presence) {
  const {data: groups = []} = useMyGroups({select: sortGroupsByName});
  const [region, setRegion] = useState(() => createHomeRegion(presence));
  const [churchText, setChurchText] = useState('');
  const [selectedGroupId, setGroupId] = useState(null);
  const [debouncedRegion] = useDebounce(region, QUERY_DELAY_MS);
  const [debouncedChurchText] = useDebounce(churchText.trim(), QUERY_DELAY_MS);
  // The filter ends with the membership.
  const groupId = groups.find(({id}) => id === selectedGroupId)?.id;
  const query = useNearbyPeople({
    region: debouncedRegion,
    churchText: debouncedChurchText,
    groupId,
  });

  function clearFilters() {
    setChurchText('');
    setGroupId(null);
  }

  return {
    query,
    region,
    setRegion,
    churchText,
    setChurchText,
    groups,
    groupId,
    setGroupId,
    isFiltered: Boolean(debouncedChurchText || groupId),
    clearFilters,
  };
}
