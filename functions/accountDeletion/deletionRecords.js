/** One `{requestedAt}` per account that is being deleted. Rules and callables refuse its writes. */
export function getDeletionCollection(firestore) {
  return firestore.collection('accountDeletions');
}

export function getDeletionReference(firestore, userId) {
  return getDeletionCollection(firestore).doc(userId);
}

export async function isDeletionPending(firestore, userId) {
  return (await getDeletionReference(firestore, userId).get()).exists;
}
