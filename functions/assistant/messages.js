const HISTORY_MESSAGE_COUNT = 10;

function getMessageCollection({firestore, userId}) {
  return firestore.collection(`users/${userId}/assistantMessages`);
}

export function getReplyReference({requestId, ...account}) {
  return getMessageCollection(account).doc(`${requestId}-reply`);
}

/** Resolves the most recent messages, oldest first. */
export async function readHistory(account) {
  const {docs} = await getMessageCollection(account)
    .orderBy('createdAt', 'desc')
    .limit(HISTORY_MESSAGE_COUNT)
    .get();
  return docs.map((snapshot) => snapshot.data()).reverse();
}

/** Adds a question and its reply to `batch`. They share `createdAt`, and their IDs order them. */
export function writeExchange(
  batch,
  {firestore, userId, input, replyText, now},
) {
  const {requestId, mode, text, entry} = input;
  const fields = {
    userId,
    requestId,
    mode,
    entryId: entry?.id ?? null,
    createdAt: now,
  };
  batch.create(
    getMessageCollection({firestore, userId}).doc(`${requestId}-question`),
    {...fields, role: 'user', text},
  );
  batch.create(getReplyReference({firestore, userId, requestId}), {
    ...fields,
    role: 'model',
    text: replyText,
  });
}

export async function clearAssistantHistory({firestore, userId}) {
  await firestore.recursiveDelete(getMessageCollection({firestore, userId}));
}
