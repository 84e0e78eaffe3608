import {readFile} from 'node:fs/promises';
import {adminFirestore} from './admin.mjs';
import {storeAttachment} from './media.mjs';

/** Uploads a picture and attaches it to the first sample journal entry. */
export async function attachSamplePhoto(userId) {
  const photo = await storeAttachment(userId, {
    kind: 'image',
    content: await readFile('dev/seed/media/walk.jpg'),
    width: 1200,
    height: 708,
  });
  await adminFirestore
    .doc(`users/${userId}/journalEntries/entry1`)
    .update({attachments: {[photo.id]: photo}});
}
