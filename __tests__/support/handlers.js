/** Calls a function's handler directly, in a Firestore project of the test file's own. */
import {isLiveRecord} from '../../functions/domain/records';
import {createIsolatedFirestore} from './isolatedFirestore';

export const NOW = Date.parse('2027-01-22T13:12:00Z');

export const firestore = createIsolatedFirestore();

export function callHandler(handler, userId, input, now = NOW) {
  return handler({firestore, userId, input, now});
}

export function expectRefusal(result, reason, details) {
  return expect(result).rejects.toMatchObject({details: {reason, ...details}});
}

/** Resolves the reason with which `request` is refused, or null if it succeeds. */
export function getRefusalReason(request) {
  return request.then(
    () => null,
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

export async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

export async function listLiveDocuments(path) {
  const {docs} = await firestore.collection(path).get();
  return docs.map((snapshot) => snapshot.data()).filter(isLiveRecord);
}

export function listNotifications(userId) {
  return listLiveDocuments(`users/${userId}/notifications`);
}

export async function listNotificationTypes(userId) {
  return (await listNotifications(userId)).map(({type}) => type);
}
