import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {doc} from 'firebase/firestore';
import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../../services/ServicesContext';
import {commitOnline} from '../backend/commitOnline';
import {useSession} from '../session/SessionContext';
import {getPostDocument} from './feedDocuments';

function saveReaction({firestore, post, userId, hasReacted}) {
  const reference = doc(getPostDocument(firestore, post), 'reactions', userId);
  return commitOnline(firestore, async (transaction) => {
    if (hasReacted) {
      transaction.set(reference, {userId});
    } else {
      transaction.delete(reference);
    }
  });
}

/** Returns `{hasReacted, toggleReaction}`. A toggle shows at once, before the server updates `reactorIds`. */
export function useOwnReaction(post, {onError}) {
  const {firestore} = useServices().backend;
  const {userId} = useSession();
  const queryClient = useQueryClient();
  const queryKey = ['optimisticReaction', post.groupId, post.id];
  const {data: optimisticValue} = useQuery({queryKey, queryFn: skipToken});
  const serverValue = post.reactorIds.includes(userId);
  const hasReacted = optimisticValue ?? serverValue;
  // The scope runs rapid toggles in order.
  const {mutateAsync} = useMutation({
    mutationFn: saveReaction,
    scope: {id: 'reactions'},
  });

  const clearConfirmedValue = useEffectEvent(() => {
    if (optimisticValue === serverValue) {
      queryClient.setQueryData(queryKey, null);
    }
  });
  useEffect(() => clearConfirmedValue(), [serverValue]);

  function toggleReaction() {
    queryClient.setQueryData(queryKey, !hasReacted);
    mutateAsync({firestore, post, userId, hasReacted: !hasReacted}).catch(
      (error) => {
        queryClient.setQueryData(queryKey, null);
        onError(error);
      },
    );
  }

  return {hasReacted, toggleReaction};
}
