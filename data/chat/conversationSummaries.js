import {useMemo} from 'react';

import {summarizeConversations} from '../../logic/chat/unread';
import {useHiddenUserIds} from '../blocks';
import {useMyGroups} from '../groups';
import {useSession} from '../session/SessionContext';
import {listLiveRecords} from '../sync/listLiveRecords';
import {useRecord} from '../sync/storeHooks';
import {useReadMarkers} from './readMarkers';

export async function readCachedConversations(store) {
  const copy = await store.getRecord('cachedConversations', 'recent');
  return copy?.conversations ?? [];
}

/** Resolves the result of `summarizeConversations` for the device's copy. */
export async function readConversationSummaries({
  store,
  userId,
  hiddenUserIds,
}) {
  return summarizeConversations({
    conversations: await readCachedConversations(store),
    markers: await store.listRecords('readMarkers'),
    groups: await listLiveRecords(store, 'groupMemberships'),
    hiddenUserIds,
    userId,
  });
}

/**
 * Returns the result of `summarizeConversations` for `liveConversations`, or else
 * for the device's copy. It is undefined while neither is loaded.
 */
export function useConversationSummaries(liveConversations) {
  const {userId} = useSession();
  const {data: copy} = useRecord('cachedConversations', 'recent');
  const {data: markers} = useReadMarkers();
  const {data: groups} = useMyGroups();
  const hiddenUserIds = useHiddenUserIds();
  const conversations = liveConversations ?? copy?.conversations;

  return useMemo(
    () =>
      conversations &&
      markers &&
      groups &&
      summarizeConversations({
        conversations,
        markers,
        groups,
        hiddenUserIds,
        userId,
      }),
    [conversations, markers, groups, hiddenUserIds, userId],
  );
}

/** Returns `{unreadCount, isMuted}` of one conversation. */
export function useUnreadState(conversationId) {
  const {unreadCount = 0, isMuted = false} =
    useConversationSummaries()?.find(({id}) => id === conversationId) ?? {};
  return {unreadCount, isMuted};
}
