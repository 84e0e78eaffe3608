import {getPeerId} from '@streamside/functions/domain/chat';

import {useSession} from '../session/SessionContext';
import {useRecords, useStoreMutation} from '../sync/storeHooks';

/** Queries `{id, readAt, isMuted}` by conversation. */
export function useReadMarkers() {
  return useRecords('readMarkers');
}

function useUpdateMarker(conversationId, getChanges) {
  const {userId} = useSession();
  return useStoreMutation((store, value) =>
    store.updateRecord('readMarkers', conversationId, (marker) => ({
      // Lets the server query the markers whose ID contains a given user's.
      peerId: getPeerId(conversationId, userId),
      ...getChanges(value, marker),
    })),
  );
}

export function useMarkRead(conversationId) {
  return useUpdateMarker(conversationId, (readAt, marker) => ({
    readAt: Math.max(readAt, marker.readAt ?? 0),
  }));
}

export function useSetMuted(conversationId) {
  return useUpdateMarker(conversationId, (isMuted) => ({isMuted}));
}
