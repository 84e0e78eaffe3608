import {MAX_MESSAGE_LENGTH} from '@streamside/functions/domain/chat';
import {useEffect, useState} from 'react';

import {useSaveMessageDraft} from '../../../data/chat/messageDrafts';
import {useEnqueueDraft} from '../../../data/chat/outbox';
import {EMPTY_DRAFT, hasContent} from '../../../logic/chat/draft';

/** Holds a conversation's draft, saves each change and moves it to the outbox. */
export function useComposer({
  conversationId,
  initialDraft,
  replyToId,
  onReplyChange,
}) {
  const [text, setText] = useState(initialDraft.text);
  const [attachments, setAttachments] = useState(initialDraft.attachments);
  const {mutate: saveDraft} = useSaveMessageDraft(conversationId);
  const {mutate: enqueueDraft} = useEnqueueDraft(conversationId);

  useEffect(() => {
    saveDraft({text, attachments, replyToId});
  }, [saveDraft, text, attachments, replyToId]);

  function setDraft(draft) {
    setText(draft.text);
    setAttachments(draft.attachments);
    onReplyChange(draft.replyToId);
  }

  return {
    text,
    attachments,
    hasContent: hasContent({text, attachments}),
    excessLength: Math.max(text.trim().length - MAX_MESSAGE_LENGTH, 0),
    setText,
    addAttachment: async (attachment) =>
      setAttachments((current) => [...current, attachment]),
    removeAttachment: async ({id}) =>
      setAttachments((current) => current.filter((other) => other.id !== id)),
    sendDraft() {
      const draft = {text, attachments, replyToId};
      // Clearing first makes a second tap send nothing.
      setDraft(EMPTY_DRAFT);
      enqueueDraft(draft, {onError: () => setDraft(draft)});
    },
  };
}
