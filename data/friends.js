import {collection, query, where} from 'firebase/firestore';

import {getConnection} from '../logic/friends/connections';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useHiddenUserIds} from './blocks';
import {useLiveQuery} from './liveQuery';
import {useSession} from './session/SessionContext';

/** Rules deny a query that could match a block. */
const UNBLOCKED_FILTER = ['status', 'in', ['pending', 'accepted']];

/** Listens to the member's friendships that match `filters`, each the arguments of a `where`. */
function useConnections(filters) {
  const {userId: ownId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  return useLiveQuery({
    key: ['friendships', ownId, filters],
    createSource: (firestore) =>
      query(
        collection(firestore, 'friendships'),
        where('userIds', 'array-contains', ownId),
        ...filters.map((filter) => where(...filter)),
      ),
    // A cached result can predate a block.
    select: (friendships) =>
      friendships
        .map((friendship) => getConnection(friendship, ownId))
        .filter(({userId}) => !hiddenUserIds.has(userId)),
  });
}

/** Listens to `{userId, kind, role, state}` of each accepted friend; see `getConnection`. */
export function useFriends() {
  return useConnections([['status', '==', 'accepted']]);
}

/** Listens to the unanswered requests that the member sent or received. */
export function useFriendRequests() {
  return useConnections([['status', '==', 'pending']]);
}

export function useAllConnections() {
  return useConnections([UNBLOCKED_FILTER]);
}

/** Listens to the member's connection with `otherId`; `data` is null without one. */
export function useConnection(otherId) {
  const [userA, userB] = [useSession().userId, otherId].sort();
  const {data, ...state} = useConnections([
    ['userA', '==', userA],
    ['userB', '==', userB],
    UNBLOCKED_FILTER,
  ]);
  return {...state, data: data && (data[0] ?? null)};
}

export function useRequestFriendship(options) {
  return useFunctionMutation('requestFriendship', options);
}

export function useAcceptFriendship(options) {
  return useFunctionMutation('acceptFriendship', options);
}

export function useRemoveFriendship(options) {
  return useFunctionMutation('removeFriendship', options);
}
