import {createRefusal} from '../callable/refusal.js';
import {
  getBillingPeriod,
  getSubscriptionStatus,
  isEntitledStatus,
} from '../domain/billing.js';
import {TESTER_ROLE} from '../domain/roles.js';
import {enforceRateLimit} from '../safety/enforceRateLimit.js';
import {recordPurchase} from './recordPurchase.js';
import {
  createInvalidReceiptRefusal,
  isInvalidReceipt,
  requireStoreVerifier,
} from './storeRefusals.js';

const MAX_VERIFICATIONS_PER_HOUR = 60;

async function applySubscription({storeVerifier, subscription, ...context}) {
  if (!getBillingPeriod(subscription.productId)) {
    throw createInvalidReceiptRefusal(
      `productId ${subscription.productId} is not a Host product`,
    );
  }
  const purchase = await recordPurchase({...context, subscription});
  // Google refunds an unacknowledged purchase, so acknowledgement follows the grant.
  if (subscription.needsAcknowledgement && isEntitledStatus(purchase?.status)) {
    await storeVerifier.acknowledgeSubscription(subscription);
  }
  return purchase;
}

/** Records the store's state of `input.receipt`, and refuses unless it entitles `userId` to Host. */
export async function verifyPurchase({
  firestore,
  auth,
  receiptVerifier,
  userId,
  input: {store, receipt},
  now,
}) {
  const storeVerifier = requireStoreVerifier(receiptVerifier, store);
  await enforceRateLimit({
    firestore,
    userId,
    action: 'verifyPurchase',
    maxCount: MAX_VERIFICATIONS_PER_HOUR,
    now,
  });
  const purchase = await applySubscription({
    firestore,
    auth,
    store,
    storeVerifier,
    subscription: await storeVerifier.verifyReceipt(receipt),
    claimantId: userId,
    now,
  });
  if (!purchase) {
    throw createRefusal({
      code: 'permission-denied',
      reason: 'test-purchase',
      message: `the owner of a test purchase must have the claim ${TESTER_ROLE}`,
    });
  }
  if (purchase.userId !== userId) {
    throw createRefusal({
      code: 'permission-denied',
      reason: 'other-account',
      message: `the purchase does not belong to userId ${userId}`,
    });
  }
  const status = getSubscriptionStatus(purchase, now);
  if (!isEntitledStatus(status)) {
    throw createRefusal({
      reason: 'inactive-subscription',
      message: `the subscription has status ${status}`,
      status,
    });
  }
  return {expiresAt: purchase.expiresAt};
}

/**
 * Records the store's current state of the subscription that `payload` names,
 * so repetition and order do not matter. Resolves whether the payload is valid,
 * and rejects when the store should deliver it again.
 */
export async function handleStoreNotification({
  firestore,
  auth,
  receiptVerifier,
  store,
  payload,
  now,
}) {
  const storeVerifier = requireStoreVerifier(receiptVerifier, store);
  try {
    const subscription = await storeVerifier.verifyNotification(payload);
    if (subscription) {
      await applySubscription({
        firestore,
        auth,
        store,
        storeVerifier,
        subscription,
        now,
      });
    }
    return {isValid: true};
  } catch (error) {
    if (isInvalidReceipt(error)) {
      return {isValid: false};
    }
    throw error;
  }
}
