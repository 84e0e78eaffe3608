import {useEffect} from 'react';

import {useStoreMutation} from '../sync/storeHooks';
import {useFirstPullStatus} from '../sync/syncHooks';
import {saveConversations, useConversations} from './conversations';

/** Keeps the device's copy of the conversations current while mounted. */
export function useConversationSync() {
  const {data: conversations} = useConversations();
  // Before its markers arrive, a new device would count everything as unread.
  const hasMarkers = useFirstPullStatus('readMarkers') === 'complete';
  const {mutate: saveCopy} = useStoreMutation(saveConversations);

  useEffect(() => {
    if (conversations && hasMarkers) {
      saveCopy(conversations);
    }
  }, [conversations, hasMarkers, saveCopy]);
}
