import {isProfileStale} from '@streamside/functions/domain/profiles';
import {useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

import {useServices} from '../services/ServicesContext';
import {useIsOnline} from '../services/useIsOnline';
import {callFunction} from './backend/callFunction';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useSession} from './session/SessionContext';
import {getRetryDelayMs} from './sync/backoff';
import {useUser, useUserField} from './users';

/** Returns the member's `{displayName, handle, avatarUrl}`; `handle` is undefined until they choose one. */
export function useOwnProfile() {
  return {
    displayName: useUserField('displayName'),
    handle: useUserField('profile')?.handle,
    avatarUrl: useUserField('avatarUrl'),
  };
}

export function useSaveProfile(options) {
  return useFunctionMutation('saveProfile', options);
}

/**
 * Publishes a change of name, photo or findable choice. These are saved offline
 * like any setting, so this waits until the server has the member's record.
 */
export function useProfileRefresh() {
  const {backend} = useServices();
  const {store, userId} = useSession();
  const isOnline = useIsOnline();
  const isQueued = useSyncExternalStore(store.subscribe, () =>
    store.isQueued('users', userId),
  );
  const {data: staleVersions} = useUser({
    select: (user) => (user && isProfileStale(user) ? user.versions : null),
  });
  useQuery({
    queryKey: ['profileRefresh', userId, staleVersions],
    queryFn: () => callFunction(backend, 'refreshProfile'),
    enabled: Boolean(staleVersions) && isOnline && !isQueued,
    staleTime: Infinity,
    retry: true,
    retryDelay: (retryCount) => getRetryDelayMs(retryCount + 1),
  });
}
