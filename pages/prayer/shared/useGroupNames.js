import {useMyGroups} from '../../../data/groups';

/** Returns the comma-separated names of those `groupIds` that the member is in. */
export function useGroupNames(groupIds) {
  const {data: groups = []} = useMyGroups();
  return groups
    .filter(({id}) => groupIds.includes(id))
    .map(({name}) => name)
    .sort()
    .join(', ');
}
