import {enforceRateLimit} from '../safety/enforceRateLimit.js';

const MAX_INQUIRIES_PER_HOUR = 5;

/** Stores the contact form for the operator. A retry with the same `requestId` replaces it. */
export async function submitOrganizationInquiry({
  firestore,
  userId,
  claims,
  input: {requestId, ...inquiry},
  now,
}) {
  await enforceRateLimit({
    firestore,
    userId,
    action: 'submitOrganizationInquiry',
    maxCount: MAX_INQUIRIES_PER_HOUR,
    now,
  });
  await firestore.doc(`organizationInquiries/${userId}_${requestId}`).set({
    ...inquiry,
    userId,
    accountEmail: claims.email ?? null,
    createdAt: now,
  });
}
