/** Pairs `messages`, newest first, into `{requestId, entryId, text, replyText}`, oldest first. */
export function listExchanges(messages) {
  const replyTexts = new Map(
    messages
      .filter(({role}) => role === 'model')
      .map(({requestId, text}) => [requestId, text]),
  );
  return messages
    .filter(({role, requestId}) => role === 'user' && replyTexts.has(requestId))
    .map(({requestId, entryId, text}) => ({
      requestId,
      entryId,
      text,
      replyText: replyTexts.get(requestId),
    }))
    .reverse();
}
