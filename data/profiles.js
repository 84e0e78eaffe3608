import {MINUTE_MS} from '@streamside/functions/domain/durations';
import {useQueries, useQuery} from '@tanstack/react-query';
import {doc, getDocFromServer} from 'firebase/firestore';

import {sortByName} from '../logic/friends/sortByName';
import {translate} from '../logic/localization/translate';
import {useServices} from '../services/ServicesContext';
import {useIsOnline} from '../services/useIsOnline';
import {callFunction} from './backend/callFunction';
import {useHiddenUserIds} from './blocks';
import {useOwnProfile} from './ownProfile';
import {useSession} from './session/SessionContext';
import {useRecord, useRecords} from './sync/storeHooks';

const PROFILE_STALE_MS = 10 * MINUTE_MS;

async function readPublicProfile(backend, userId) {
  const snapshot = await getDocFromServer(
    doc(backend.firestore, 'profiles', userId),
  );
  if (!snapshot.exists()) {
    return null;
  }
  const {displayName, handle, avatarUrl} = snapshot.data();
  return {displayName, handle, avatarUrl};
}

/** Resolves the server's profile of `userId`, or null, and updates the device's copy. */
export async function fetchProfile({backend, store, userId, isHidden = false}) {
  const profile = isHidden
    ? await callFunction(backend, 'readHiddenProfile', {otherId: userId})
    : await readPublicProfile(backend, userId);
  if (profile) {
    await store.saveRecord('cachedProfiles', userId, profile);
  } else {
    await store.deleteRecord('cachedProfiles', userId);
  }
  return profile;
}

/** Returns a function from a member's ID to the react-query options of their profile. */
function useGetProfileQuery() {
  const {backend} = useServices();
  const {store, userId: ownId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const isOnline = useIsOnline();
  return (userId) => {
    const isHidden = hiddenUserIds.has(userId);
    return {
      queryKey: ['profile', ownId, userId, isHidden],
      queryFn: () => fetchProfile({backend, store, userId, isHidden}),
      enabled: isOnline && Boolean(userId) && userId !== ownId,
      staleTime: PROFILE_STALE_MS,
      gcTime: PROFILE_STALE_MS,
    };
  };
}

/**
 * Returns `{data, error, retry}`. `data` is `{displayName, handle, avatarUrl}`,
 * from the device's copy until the server answers; null for a profile that is
 * absent or unreadable, and undefined while unknown.
 */
export function useProfile(userId) {
  const {userId: ownId} = useSession();
  const ownProfile = useOwnProfile();
  const getProfileQuery = useGetProfileQuery();
  const {
    data: serverProfile,
    error,
    refetch,
  } = useQuery(getProfileQuery(userId));
  const {data: cachedProfile} = useRecord('cachedProfiles', userId);
  const otherProfile =
    serverProfile === undefined && cachedProfile
      ? cachedProfile
      : serverProfile;
  const data = userId === ownId ? ownProfile : otherProfile;
  return {data, error: data === undefined ? error : null, retry: refetch};
}

/** Returns the name of `userId`: empty while it loads, and "A member" when it is unavailable. */
export function useDisplayName(userId) {
  const {data: profile, error} = useProfile(userId);
  const isLoading = useIsOnline() && profile === undefined && !error;
  return isLoading
    ? ''
    : (profile?.displayName ?? translate('profiles.unknownName'));
}

/** Returns `people`, objects with a `userId`, ordered by name. Unknown names come last. */
export function useSortedByName(people) {
  const {userId: ownId} = useSession();
  const ownProfile = useOwnProfile();
  const getProfileQuery = useGetProfileQuery();
  const {data: cachedProfiles = [], isSuccess} = useRecords('cachedProfiles');
  const cachedIds = new Set(cachedProfiles.map(({id}) => id));
  const uncachedPeople = isSuccess
    ? people.filter(({userId}) => !cachedIds.has(userId))
    : [];
  // Each fetch updates the device's copy. A visible row refreshes its own profile.
  useQueries({
    queries: uncachedPeople.map(({userId}) => ({
      ...getProfileQuery(userId),
      notifyOnChangeProps: [],
    })),
  });
  return sortByName(people, [...cachedProfiles, {...ownProfile, id: ownId}]);
}
