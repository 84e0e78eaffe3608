/** One document per suspended account. Rules and callables refuse its ID tokens, which stay valid for up to an hour. */
export function getSuspensionCollection(firestore) {
  return firestore.collection('suspensions');
}

export async function isSuspended(firestore, userId) {
  return (await getSuspensionCollection(firestore).doc(userId).get()).exists;
}
