import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {doc} from 'firebase/firestore';
import {useEffect, useRef, useState} from 'react';

import {appendLocalMessages, mergeMessages} from '../../logic/chat/timeline';
import {useServices} from '../../services/ServicesContext';
import {useFunctionMutation} from '../backend/useFunctionMutation';
import {useLiveQuery} from '../liveQuery';
import {getMessageCollection, startMessageListener} from './messageListener';

function getMessagesKey(conversationId) {
  return ['messages', conversationId];
}

function useCachedMessages(conversationId, select) {
  return useQuery({
    queryKey: getMessagesKey(conversationId),
    queryFn: skipToken,
    structuralSharing: false,
    select,
  }).data;
}

/** Keeps a sent message on screen until the listener delivers the server's copy. */
export function cacheSentMessage(queryClient, {conversationId, message}) {
  queryClient.setQueryData(
    getMessagesKey(conversationId),
    (messages) => messages && appendLocalMessages(messages, [message]),
  );
}

/**
 * Listens to a conversation's messages, oldest first. `lastMessageAt` is its
 * value when the chat opened. Returns the fields of `useLiveQuery`, `hasOlder`
 * and `loadOlder`.
 */
export function useMessages({conversationId, lastMessageAt}) {
  const {firestore} = useServices().backend;
  const queryClient = useQueryClient();
  const listenerRef = useRef(null);
  const [hasOlder, setHasOlder] = useState(false);
  const [error, setError] = useState(null);
  const data = useCachedMessages(conversationId);

  useEffect(() => {
    if (error) {
      return;
    }
    function cacheMessages(messages, minCreatedAt = 0) {
      queryClient.setQueryData(getMessagesKey(conversationId), (cached = []) =>
        mergeMessages(
          cached.filter(({createdAt}) => createdAt >= minCreatedAt),
          messages,
        ),
      );
    }
    listenerRef.current = startMessageListener({
      firestore,
      conversationId,
      lastMessageAt,
      onMessages: cacheMessages,
      onPage(page) {
        // Messages cached by an earlier visit may not be contiguous with the first page.
        cacheMessages(
          page.messages,
          page.isFirst ? page.messages[0]?.createdAt : 0,
        );
        setHasOlder(page.hasOlder);
      },
      onError: setError,
    });
    return listenerRef.current.stop;
  }, [firestore, queryClient, conversationId, lastMessageAt, error]);

  return {
    data,
    error,
    retry: () => setError(null),
    hasOlder,
    loadOlder: () => listenerRef.current?.loadOlder(),
  };
}

/** Returns one message, from the loaded pages if possible: undefined while loading, null if absent. */
export function useMessage({conversationId, messageId}) {
  const loadedMessage = useCachedMessages(conversationId, (messages) =>
    messages.find(({id}) => id === messageId),
  );
  const {data: olderMessage} = useLiveQuery({
    key: ['message', conversationId, messageId],
    createSource: (firestore) =>
      doc(getMessageCollection(firestore, conversationId), messageId),
    enabled: !loadedMessage,
  });
  return loadedMessage ?? olderMessage;
}

export function useRemoveMessage() {
  return useFunctionMutation('removeMessage');
}
