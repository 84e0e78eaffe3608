import {computeAllowance} from './allowance.js';
import {hasConsent} from './consent.js';
import {getUsageReference} from './usage.js';

export async function getAssistantStatus({
  firestore,
  modelClient,
  userId,
  now,
}) {
  if (!modelClient) {
    return {isAvailable: false};
  }
  const {providerName} = modelClient;
  const snapshots = await firestore.getAll(
    firestore.doc(`users/${userId}`),
    getUsageReference({firestore, userId}),
  );
  const [user, usage] = snapshots.map((snapshot) => snapshot.data());
  const {used, limit, resetsAt} = computeAllowance({user, usage, now});
  return {
    isAvailable: true,
    providerName,
    hasConsent: hasConsent(user, providerName),
    limit,
    remainingCount: Math.max(limit - used, 0),
    resetsAt,
  };
}
