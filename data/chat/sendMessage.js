import {doc, runTransaction, serverTimestamp} from 'firebase/firestore';

import {getMessageCollection} from './messageListener';

/**
 * Creates the message unless its ID exists, so a retry never duplicates it.
 * Unlike `setDoc`, a transaction rejects when the server cannot be reached.
 */
export function sendMessage(
  firestore,
  {conversationId, message: {id, ...fields}},
) {
  const reference = doc(getMessageCollection(firestore, conversationId), id);
  return runTransaction(
    firestore,
    async (transaction) => {
      if (!(await transaction.get(reference)).exists()) {
        transaction.set(reference, {...fields, createdAt: serverTimestamp()});
      }
    },
    {maxAttempts: 2},
  );
}
