import {createAppStoreVerifier} from './appStoreVerifier.js';
import {createPlayStoreVerifier} from './playStoreVerifier.js';

/**
 * Returns each store's verifier, or null for a store that `environment` does not
 * configure. `verifyReceipt(receipt)` and `verifyNotification(payload)` resolve
 * the subscription as the store reports it now: `{storeId, productId,
 * accountToken, status, expiresAt, willRenew, isTestPurchase}`, and for Google
 * Play `replacedStoreId` and `needsAcknowledgement`. A notification that
 * concerns no subscription resolves null.
 */
export function createReceiptVerifier(environment) {
  return {
    appStore: createAppStoreVerifier(environment),
    playStore: createPlayStoreVerifier(environment),
  };
}
