/** Editing the note of an answered request keeps its `answeredAt` and `status`. */
export function buildAnswerChanges({request, answerNote, now}) {
  return request.answeredAt
    ? {answerNote}
    : {status: 'answered', answerNote, answeredAt: now};
}

/** The answer's note becomes an update dated `answeredAt`, so reopening loses no text. */
export function buildReopenChanges({answerNote, answeredAt}) {
  const changes = {status: 'open', answerNote: '', answeredAt: null};
  if (!answerNote) {
    return changes;
  }
  // The ID is deterministic, so two devices that both reopen add one update.
  const updateId = `answer${answeredAt}`;
  return {
    ...changes,
    updates: {[updateId]: {text: answerNote, createdAt: answeredAt}},
  };
}

export function buildUnarchiveChanges({answeredAt}) {
  return {status: answeredAt ? 'answered' : 'open'};
}
