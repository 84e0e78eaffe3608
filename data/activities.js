import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';

import {useServices} from '../services/ServicesContext';
import {useIsOnline} from '../services/useIsOnline';
import {callFunction} from './backend/callFunction';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useHiddenUserIds} from './blocks';
import {useLiveQuery} from './liveQuery';
import {useSession} from './session/SessionContext';

function getActivityReference(firestore, userId, activityId) {
  return doc(firestore, 'users', userId, 'activities', activityId);
}

/** Listens to the newest `itemCount` items of the member's feed. `filter` is `all`, `habits` or `own`. */
export function useFeedItems({filter, itemCount}) {
  const {userId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const constraints = {
    all: [],
    habits: [where('kind', '==', 'habit')],
    own: [where('ownerId', '==', userId)],
  };
  return useLiveQuery({
    key: ['feedItems', userId, filter, itemCount],
    createSource: (firestore) =>
      query(
        collection(firestore, 'users', userId, 'feedItems'),
        ...constraints[filter],
        orderBy('createdAt', 'desc'),
        limit(itemCount),
      ),
    // A cached result can predate a block.
    select: (items) => items.filter(({ownerId}) => !hiddenUserIds.has(ownerId)),
    placeholderData: keepPreviousData,
  });
}

/** Listens to one of the member's own activities; `data` is null when it is not shared. */
export function useActivity(activityId) {
  const {userId} = useSession();
  return useLiveQuery({
    key: ['activity', userId, activityId],
    createSource: (firestore) =>
      getActivityReference(firestore, userId, activityId),
  });
}

/** A transaction fails without a connection, whereas `setDoc` would stay pending. */
function useActivityMutation(writeActivity) {
  const {firestore} = useServices().backend;
  const {userId} = useSession();
  return useMutation({
    mutationFn: ({id, ...fields}) =>
      runTransaction(
        firestore,
        async (transaction) => {
          writeActivity(
            transaction,
            getActivityReference(firestore, userId, id),
            fields,
          );
        },
        {maxAttempts: 1},
      ),
  });
}

/** Returns a mutation whose variable is an activity with its `id`. */
export function useShareActivity() {
  return useActivityMutation((transaction, reference, fields) =>
    transaction.set(reference, fields),
  );
}

/** Returns a mutation whose variables are `{id}`. */
export function useWithdrawActivity() {
  return useActivityMutation((transaction, reference) =>
    transaction.delete(reference),
  );
}

/** Returns a mutation whose variables are `{ownerId, activityId, phrase}`. */
export function useSendEncouragement(options) {
  return useFunctionMutation('sendEncouragement', options);
}

/** Queries `{habit, counts, firstDate, today}` of a habit that is shown to the member. */
export function useSharedHabit({ownerId, activityId}) {
  const {backend} = useServices();
  return useQuery({
    queryKey: ['sharedHabit', ownerId, activityId],
    queryFn: () =>
      callFunction(backend, 'readSharedHabit', {ownerId, activityId}),
    enabled: useIsOnline(),
    gcTime: 0,
    retry: false,
  });
}
