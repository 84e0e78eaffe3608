/**
 * A post lists one user ID per comment in `commenterIds` and per reaction in
 * `reactorIds`. A device counts them, less the people hidden from its member.
 */
import {getPostReference} from './feedReferences.js';

const SUMMARY_SOURCES = {
  commenterIds: {collection: 'comments', userField: 'authorId'},
  reactorIds: {collection: 'reactions', userField: 'userId'},
};

/** Recounts the entries of `userId` in `field`. Resolves the post as it was, or undefined if it is deleted. */
export function updatePostSummary({firestore, groupId, postId, userId, field}) {
  const {collection, userField} = SUMMARY_SOURCES[field];
  const reference = getPostReference(firestore, {groupId, postId});
  return firestore.runTransaction(async (transaction) => {
    const post = (await transaction.get(reference)).data();
    if (post) {
      const {docs} = await transaction.get(
        reference
          .collection(collection)
          .where(userField, '==', userId)
          .select(),
      );
      const otherIds = post[field].filter((id) => id !== userId);
      transaction.update(reference, {
        [field]: [...otherIds, ...docs.map(() => userId)],
      });
    }
    return post;
  });
}
