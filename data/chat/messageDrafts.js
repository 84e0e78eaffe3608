import {hasContent} from '../../logic/chat/draft';
import {deleteDraft} from '../drafts';
import {useRecord, useStoreMutation} from '../sync/storeHooks';

function getDraftId(conversationId) {
  return `chat:${conversationId}`;
}

/** Queries the draft that a chat opens with. Later saves cause no render. */
export function useInitialDraft(conversationId) {
  return useRecord('drafts', getDraftId(conversationId), {
    gcTime: 0,
    notifyOnChangeProps: ['status'],
  });
}

export function useSaveMessageDraft(conversationId) {
  const draftId = getDraftId(conversationId);
  return useStoreMutation((store, draft) =>
    hasContent(draft)
      ? store.saveRecord('drafts', draftId, draft)
      : deleteDraft(store, draftId),
  );
}
