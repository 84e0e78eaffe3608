import {useEffect} from 'react';

import {getLastReceivedAt} from '../../logic/chat/unread';
import {useSession} from '../session/SessionContext';
import {useStoreMutation} from '../sync/storeHooks';
import {useFirstPullStatus} from '../sync/syncHooks';
import {saveConversations, useConversations} from './conversations';
import {markRead} from './readMarkers';

/**
 * Keeps the device's copy of the conversations current. The one that
 * `getVisibleId` returns is marked read first, so that it causes no notification.
 */
export function useConversationSync(getVisibleId) {
  const {userId} = useSession();
  const {data: conversations} = useConversations();
  // Before its markers arrive, a new device would count everything as unread.
  const hasMarkers = useFirstPullStatus('readMarkers') === 'complete';
  const {mutate: saveCopy} = useStoreMutation(
    async (store, latestConversations) => {
      const conversationId = getVisibleId();
      const visibleConversation = latestConversations.find(
        ({id}) => id === conversationId,
      );
      const readAt = getLastReceivedAt(
        visibleConversation?.recentMessages,
        userId,
      );
      if (readAt) {
        await markRead({store, userId, conversationId, readAt});
      }
      await saveConversations(store, latestConversations);
    },
  );

  useEffect(() => {
    if (conversations && hasMarkers) {
      saveCopy(conversations);
    }
  }, [conversations, hasMarkers, saveCopy]);
}
