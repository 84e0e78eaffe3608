import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../../services/ServicesContext';
import {useSession} from '../session/SessionContext';
import {useFirstPullStatus} from '../sync/syncHooks';
import {saveConversations} from './conversationCache';
import {useConversations} from './conversations';

/** Returns the result of `useConversations`, and keeps that `range` of the device's copy current. */
export function useConversationSync({range, ...options}) {
  const {crashReporter} = useServices();
  const {store} = useSession();
  const query = useConversations({range, ...options});
  const {data: results} = query;
  // Before its markers arrive, a new device would count everything as unread.
  const hasMarkers = useFirstPullStatus('readMarkers') === 'complete';
  // Not useStoreMutation, which would show a failure as the member's unsaved change.
  const {mutate: saveCopy} = useMutation({
    mutationFn: (variables) => saveConversations(store, variables),
    onError: (error) => crashReporter.recordError(error),
  });

  useEffect(() => {
    if (results && hasMarkers) {
      saveCopy({range, results});
    }
  }, [range, results, hasMarkers, saveCopy]);

  return query;
}
