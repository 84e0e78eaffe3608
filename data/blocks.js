import {useMemo} from 'react';

import {useUserField} from './users';

/** Returns the Set of those whom the member blocked and those who blocked the member. Works offline. */
export function useHiddenUserIds() {
  const hiddenUserIds = useUserField('hiddenUserIds');
  return useMemo(() => new Set(hiddenUserIds), [hiddenUserIds]);
}

/** Returns the IDs of those whom the member blocked, earliest first. */
export function useBlockedUserIds() {
  return useUserField('blockedUserIds') ?? [];
}
