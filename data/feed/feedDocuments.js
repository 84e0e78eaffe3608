import {collection, doc, serverTimestamp} from 'firebase/firestore';

import {commitOnline} from '../backend/commitOnline';

export function getPostCollection(firestore, groupId) {
  return collection(firestore, 'groups', groupId, 'posts');
}

export function getPostDocument(firestore, {groupId, id}) {
  return doc(getPostCollection(firestore, groupId), id);
}

/**
 * Writes `fields` to a post or comment. With `initialFields` it creates an absent
 * document, so a retry with the same `reference` makes no duplicate.
 */
export function saveContent({reference, fields, initialFields}) {
  return commitOnline(reference.firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists()) {
      transaction.update(reference, {...fields, isEdited: true});
    } else if (initialFields) {
      transaction.set(reference, {
        ...initialFields,
        ...fields,
        isEdited: false,
        createdAt: serverTimestamp(),
      });
    } else {
      throw Object.assign(new Error(`${reference.path} does not exist`), {
        details: {reason: 'content-not-found'},
      });
    }
  });
}
