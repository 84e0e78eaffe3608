import {FieldValue} from 'firebase-admin/firestore';

/** Consent names a provider, so a change of provider requires it again. */
export function hasConsent(user, providerName) {
  return user?.assistantConsent?.providerName === providerName;
}

/** Records consent to `input.providerName`, or withdraws consent if that is null. */
export async function setAssistantConsent({
  firestore,
  userId,
  input: {providerName},
  now,
}) {
  await firestore.doc(`users/${userId}`).update({
    assistantConsent: providerName && {providerName, acceptedAt: now},
    updatedAt: FieldValue.serverTimestamp(),
  });
}
