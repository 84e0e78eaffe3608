import {isHandoffOpen} from '@streamside/functions/domain/groups';
import {collection, query, where} from 'firebase/firestore';

import {useClockValue} from '../services/useClockValue';
import {useLiveQuery} from './liveQuery';

/** Listens to `{userId, role, joinedAt}` of every member. */
export function useGroupMembers(groupId) {
  return useLiveQuery({
    key: ['groupMembers', groupId],
    createSource: (firestore) =>
      collection(firestore, 'groups', groupId, 'memberships'),
  });
}

/** Listens to `{userId, bannedAt}` of every ban. Requires a moderator. */
export function useGroupBans(groupId) {
  return useLiveQuery({
    key: ['groupBans', groupId],
    createSource: (firestore) =>
      collection(firestore, 'groups', groupId, 'bans'),
  });
}

/** Returns the group's pending, unexpired handoff, or null. */
export function useOpenHandoff(groupId) {
  const {data: handoffs} = useLiveQuery({
    key: ['pendingHandoffs', groupId],
    createSource: (firestore) =>
      query(
        collection(firestore, 'groups', groupId, 'hostHandoffs'),
        where('status', '==', 'pending'),
      ),
  });
  const handoff = handoffs?.[0];
  const isOpen = useClockValue(
    (now) => Boolean(handoff) && isHandoffOpen(handoff, now),
  );
  return isOpen ? handoff : null;
}
