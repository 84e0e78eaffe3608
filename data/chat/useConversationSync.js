import {useEffect} from 'react';

import {useStoreMutation} from '../sync/storeHooks';
import {useFirstPullStatus} from '../sync/syncHooks';
import {saveConversations} from './conversationCache';
import {useConversations} from './conversations';

/** Returns the result of `useConversations`, and keeps that `range` of the device's copy current. */
export function useConversationSync({range, ...options}) {
  const query = useConversations({range, ...options});
  const {data: results} = query;
  // Before its markers arrive, a new device would count everything as unread.
  const hasMarkers = useFirstPullStatus('readMarkers') === 'complete';
  const {mutate: saveCopy} = useStoreMutation(saveConversations);

  useEffect(() => {
    if (results && hasMarkers) {
      saveCopy({range, results});
    }
  }, [range, results, hasMarkers, saveCopy]);

  return query;
}
