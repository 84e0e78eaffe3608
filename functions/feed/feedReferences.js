export function getPostReference(firestore, {groupId, postId}) {
  return firestore.doc(`groups/${groupId}/posts/${postId}`);
}

export function getCommentReference(firestore, {commentId, ...postIds}) {
  return getPostReference(firestore, postIds)
    .collection('comments')
    .doc(commentId);
}
