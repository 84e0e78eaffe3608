import {createRefusal} from '../callable/refusal.js';

/** Resolves every Organization inquiry, oldest first. */
export async function listInquiries({firestore}) {
  const {docs} = await firestore
    .collection('organizationInquiries')
    .orderBy('createdAt')
    .get();
  return docs.map((snapshot) => ({
    isHandled: false,
    ...snapshot.data(),
    id: snapshot.id,
  }));
}

export async function markInquiry({firestore, input: {inquiryId, isHandled}}) {
  const snapshot = await firestore
    .doc(`organizationInquiries/${inquiryId}`)
    .get();
  if (!snapshot.exists) {
    throw createRefusal({
      code: 'not-found',
      reason: 'inquiry-unavailable',
      message: `inquiryId ${inquiryId} does not exist`,
    });
  }
  await snapshot.ref.update({isHandled});
}
