import {FieldValue} from 'firebase-admin/firestore';
import {adminFirestore} from './admin.mjs';

/** Publishes an item of a shared `collection`, which every member then receives. */
export async function writeContentItem(collection, {id, ...fields}) {
  await adminFirestore
    .doc(`${collection}/${id}`)
    .set({...fields, updatedAt: FieldValue.serverTimestamp()});
}
