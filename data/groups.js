import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  collection,
  doc,
  getDocFromServer,
  query,
  where,
} from 'firebase/firestore';

import {useServices} from '../services/ServicesContext';
import {callFunction} from './backend/callFunction';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useLiveQuery} from './liveQuery';
import {useSession} from './session/SessionContext';
import {useRecord, useRecords} from './sync/storeHooks';

const PREVIEW_STALE_MS = 10_000;

/** Queries the device's `{id, name, type, description, parentId, role, joinedAt}` of each of the member's groups. */
export function useMyGroups(options) {
  return useRecords('groupMemberships', options);
}

/** Queries one item of `useMyGroups`; `data` is null for a non-member. */
export function useMyGroup(groupId) {
  return useRecord('groupMemberships', groupId);
}

/** Listens to the group's document, which adds `hostId`, `inviteCode` and `memberCount`. */
export function useGroup(groupId) {
  return useLiveQuery({
    key: ['group', groupId],
    createSource: (firestore) => doc(firestore, 'groups', groupId),
    enabled: Boolean(groupId),
  });
}

export function useSubgroups(parentId) {
  return useLiveQuery({
    key: ['subgroups', parentId],
    createSource: (firestore) =>
      query(collection(firestore, 'groups'), where('parentId', '==', parentId)),
  });
}

function createPreviewQuery(backend, inviteCode) {
  return {
    queryKey: ['groupPreview', inviteCode],
    queryFn: () => callFunction(backend, 'previewGroup', {inviteCode}),
    staleTime: PREVIEW_STALE_MS,
    // Each automatic request with an unknown code would count toward the rate limit.
    retry: false,
    refetchOnWindowFocus: false,
  };
}

/** Queries `{id, name, type, description, hostId, memberCount}` of the group with `inviteCode`. */
export function useGroupPreview(inviteCode) {
  const {backend} = useServices();
  return useQuery(createPreviewQuery(backend, inviteCode));
}

/** Returns a mutation that loads the data of `useGroupPreview` for an invite code. */
export function useFetchGroupPreview() {
  const {backend} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (inviteCode) =>
      queryClient.fetchQuery(createPreviewQuery(backend, inviteCode)),
  });
}

/** Returns a mutation that stores the server's membership of a group ID, since its pull can arrive later. */
export function useRefreshMembership() {
  const {backend} = useServices();
  const {store, userId} = useSession();
  return useMutation({
    async mutationFn(groupId) {
      const snapshot = await getDocFromServer(
        doc(backend.firestore, 'users', userId, 'groupMemberships', groupId),
      );
      const updatedAt = snapshot.get('updatedAt').toMillis();
      await store.mergeRemoteRecords('groupMemberships', [
        {...snapshot.data(), id: groupId, updatedAt},
      ]);
    },
  });
}

/** Stores the new membership before the mutation succeeds. */
function useNewMembershipMutation(functionName) {
  const {mutateAsync: refreshMembership} = useRefreshMembership();
  return useFunctionMutation(functionName, {
    onSuccess: ({groupId}) => refreshMembership(groupId),
  });
}

export function useCreateGroup() {
  return useNewMembershipMutation('createGroup');
}

export function useJoinGroup() {
  return useNewMembershipMutation('joinGroup');
}

export function useUpdateGroup() {
  return useFunctionMutation('updateGroup');
}
