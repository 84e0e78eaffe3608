import {doc, serverTimestamp} from 'firebase/firestore';

import {commitOnline} from '../backend/commitOnline';
import {getMessageCollection} from './messageListener';

/** Creates the message unless its ID exists, so a retry never duplicates it. */
export function sendMessage(
  firestore,
  {conversationId, message: {id, ...fields}},
) {
  const reference = doc(getMessageCollection(firestore, conversationId), id);
  return commitOnline(firestore, async (transaction) => {
    if (!(await transaction.get(reference)).exists()) {
      transaction.set(reference, {...fields, createdAt: serverTimestamp()});
    }
  });
}
