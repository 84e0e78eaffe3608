import {getPeerId} from '@streamside/functions/domain/chat';

import {useSession} from '../session/SessionContext';
import {useRecords, useStoreMutation} from '../sync/storeHooks';

/** Queries `{id, readAt, isMuted}` by conversation. */
export function useReadMarkers() {
  return useRecords('readMarkers');
}

function updateMarker({store, userId, conversationId}, getChanges) {
  return store.updateRecord('readMarkers', conversationId, (marker) => ({
    // Lets the server query the markers whose ID contains a given user's.
    peerId: getPeerId(conversationId, userId),
    ...getChanges(marker),
  }));
}

export function markRead({store, userId, conversationId, readAt}) {
  return updateMarker({store, userId, conversationId}, (marker) => ({
    readAt: Math.max(readAt, marker.readAt ?? 0),
  }));
}

export function useMarkRead(conversationId) {
  const {userId} = useSession();
  return useStoreMutation((store, readAt) =>
    markRead({store, userId, conversationId, readAt}),
  );
}

export function useSetMuted(conversationId) {
  const {userId} = useSession();
  return useStoreMutation((store, isMuted) =>
    updateMarker({store, userId, conversationId}, () => ({isMuted})),
  );
}
