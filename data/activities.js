import {useMutation} from '@tanstack/react-query';
import {collection, doc, orderBy, query, where} from 'firebase/firestore';

import {useServices} from '../services/ServicesContext';
import {commitOnline} from './backend/commitOnline';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useFunctionQuery} from './backend/useFunctionQuery';
import {useHiddenUserIds} from './blocks';
import {usePagedLiveQuery} from './feed/usePagedLiveQuery';
import {useLiveQuery} from './liveQuery';
import {useSession} from './session/SessionContext';

const INITIAL_ITEM_COUNT = 20;

function getActivityReference(firestore, userId, activityId) {
  return doc(firestore, 'users', userId, 'activities', activityId);
}

/** Listens to the member's feed, newest first. `filter` is `all`, `habits` or `own`. */
export function useFeedItems(filter) {
  const {userId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const constraints = {
    all: [],
    habits: [where('kind', '==', 'habit')],
    own: [where('ownerId', '==', userId)],
  };
  return usePagedLiveQuery({
    key: ['feedItems', userId, filter],
    createSource: (firestore) =>
      query(
        collection(firestore, 'users', userId, 'feedItems'),
        ...constraints[filter],
        orderBy('createdAt', 'desc'),
      ),
    // A cached result can predate a block.
    select: (items) => items.filter(({ownerId}) => !hiddenUserIds.has(ownerId)),
    initialLimit: INITIAL_ITEM_COUNT,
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

function useActivityMutation(writeActivity) {
  const {firestore} = useServices().backend;
  const {userId} = useSession();
  return useMutation({
    mutationFn: ({id, ...fields}) =>
      commitOnline(firestore, async (transaction) => {
        writeActivity(
          transaction,
          getActivityReference(firestore, userId, id),
          fields,
        );
      }),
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
  return useFunctionQuery({
    name: 'readSharedHabit',
    input: {ownerId, activityId},
    gcTime: 0,
  });
}
