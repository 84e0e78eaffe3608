/** One document per suspended account. Rules and callables check for it on each request. */
export function getSuspensionCollection(firestore) {
  return firestore.collection('suspensions');
}

export async function isSuspended(firestore, userId) {
  return (await getSuspensionCollection(firestore).doc(userId).get()).exists;
}
