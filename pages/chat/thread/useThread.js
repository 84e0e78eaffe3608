import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {AppState} from 'react-native';

import {useHiddenUserIds} from '../../../data/blocks';
import {useMessages} from '../../../data/chat/messages';
import {useUnsentMessages} from '../../../data/chat/outbox';
import {useMarkRead} from '../../../data/chat/readMarkers';
import {useTimeZone} from '../../../data/localTime';
import {useSession} from '../../../data/session/SessionContext';
import {appendLocalMessages, buildTimeline} from '../../../logic/chat/timeline';
import {getLastReceivedAt} from '../../../logic/chat/unread';

/** Advances the read marker to `receivedAt` once the chat is focused in the foreground. */
function useMarkReadWhenVisible(conversationId, receivedAt) {
  const {mutate: markRead} = useMarkRead(conversationId);
  useFocusEffect(
    useCallback(() => {
      function handleAppState(appState) {
        if (receivedAt && appState !== 'background') {
          markRead(receivedAt);
        }
      }
      handleAppState(AppState.currentState);
      const subscription = AppState.addEventListener('change', handleAppState);
      return () => subscription.remove();
    }, [markRead, receivedAt]),
  );
}

/** Returns the result of `useMessages` with the timeline's `rows`, and marks the messages read. */
export function useThread({conversation, role, readAt}) {
  const {id: conversationId} = conversation;
  const {userId} = useSession();
  const timeZone = useTimeZone();
  const hiddenUserIds = useHiddenUserIds();
  // Fixed on opening, so that the pages and the unread row do not move.
  const [initial] = useState({
    readAt,
    lastMessageAt: conversation.lastMessageAt ?? 0,
  });
  const query = useMessages({
    conversationId,
    lastMessageAt: initial.lastMessageAt,
  });
  const {data: messages, hasOlder} = query;
  const {data: unsentMessages} = useUnsentMessages(conversationId);

  // A message and its summary can arrive in either order.
  const receivedAt = Math.max(
    getLastReceivedAt(messages, userId),
    getLastReceivedAt(conversation.recentMessages, userId),
  );
  useMarkReadWhenVisible(conversationId, messages ? receivedAt : 0);

  const rows = useMemo(
    () =>
      buildTimeline({
        messages: appendLocalMessages(messages ?? [], unsentMessages ?? []),
        hasOlder,
        hiddenUserIds,
        role,
        userId,
        readAt: initial.readAt,
        unreadUntil: initial.lastMessageAt,
        timeZone,
      }),
    [
      messages,
      unsentMessages,
      hasOlder,
      hiddenUserIds,
      role,
      userId,
      initial,
      timeZone,
    ],
  );
  return {...query, rows};
}
