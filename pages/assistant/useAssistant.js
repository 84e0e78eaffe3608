import {MAX_QUESTION_LENGTH} from '@streamside/functions/domain/assistant';
import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';

import {useAssistantStatus} from '../../data/assistant/status';
import {useAssistantThread} from '../../data/assistant/thread';
import {useAskAssistant} from '../../data/assistant/useAskAssistant';
import {useEntry} from '../../data/journalEntries';
import {createRecordId} from '../../data/sync/recordId';
import {
  getEntryText,
  getInitialQuestion,
  isSameQuestion,
} from '../../logic/assistant/question';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';

/** Holds the thread and the question, which stays in the input until it has a reply. */
export function useAssistant(routeParams) {
  const isOnline = useIsOnline();
  const statusQuery = useAssistantStatus();
  const thread = useAssistantThread();
  const mutation = useAskAssistant();
  const [initialQuestion] = useState(() => getInitialQuestion(routeParams));
  const [mode, setMode] = useState(initialQuestion.mode);
  const [text, setText] = useState(initialQuestion.text);
  const [entryId, setEntryId] = useState(initialQuestion.entryId);
  const {data: entry, isLoading: isEntryLoading} = useEntry(
    mode === 'journal' && entryId ? entryId : undefined,
  );
  const entryText = useMemo(() => (entry ? getEntryText(entry) : ''), [entry]);

  const status = statusQuery.data;
  const request = mutation.variables;
  const storedExchanges = thread.data ?? [];
  // The listener can deliver a reply before the response, or after a lost one.
  const isStored = storedExchanges.some(
    ({requestId}) => requestId === request?.requestId,
  );
  const isAnswered = isStored || mutation.isSuccess;
  const isWaiting = mutation.isPending && !isStored;
  const error = isStored ? null : mutation.error;
  const excessLength = Math.max(text.trim().length - MAX_QUESTION_LENGTH, 0);
  const isEditable = !isWaiting && status?.remainingCount !== 0;

  useEffect(() => {
    if (isAnswered) {
      setText((current) => (current.trim() === request.text ? '' : current));
      setEntryId((current) => (current === request.entryId ? null : current));
      AccessibilityInfo.announceForAccessibility(
        translate('assistant.replied'),
      );
    }
  }, [isAnswered, request]);

  function selectEntry(selectedId) {
    setEntryId(selectedId);
    if (selectedId && !text.trim()) {
      setText(getInitialQuestion({entryId: selectedId}).text);
    }
  }

  function sendQuestion() {
    const question = {mode, text: text.trim(), entryId: entry?.id, entryText};
    const isRetry = error && isSameQuestion(question, request);
    Keyboard.dismiss();
    mutation.mutate({
      ...question,
      requestId: isRetry ? request.requestId : createRecordId(),
    });
  }

  return {
    statusQuery,
    status,
    thread,
    exchanges:
      request && !isStored && !error
        ? [...storedExchanges, {...request, replyText: mutation.data?.text}]
        : storedExchanges,
    mode,
    text: isWaiting ? '' : text,
    entry,
    entryText,
    error,
    excessLength,
    isWaiting,
    isEditable,
    hasUnsentText: text.trim() !== '' && text !== initialQuestion.text,
    canSend:
      isOnline &&
      isEditable &&
      !isEntryLoading &&
      Boolean(status?.isAvailable && text.trim()) &&
      excessLength === 0,
    setMode,
    setText,
    selectEntry,
    sendQuestion,
    resetRequest: mutation.reset,
  };
}
