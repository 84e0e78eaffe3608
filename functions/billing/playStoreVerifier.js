import {GoogleAuth} from 'google-auth-library';

import {
  createInvalidReceiptRefusal,
  createUnavailableRefusal,
} from './storeRefusals.js';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 15_000;

// A malformed or other-app token, an unknown token, and one that expired over 60 days ago.
const INVALID_TOKEN_HTTP_STATUSES = [400, 404, 410];

const STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Renewal is off, and the paid period lasts until expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace-period',
  SUBSCRIPTION_STATE_ON_HOLD: 'on-hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'abandoned',
};

function convertSubscription(purchaseToken, purchase) {
  const [{productId, expiryTime, autoRenewingPlan}] = purchase.lineItems;
  // A resubscription in the Play Store app has only its predecessor's identifiers.
  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    storeId: purchaseToken,
    productId,
    accountToken: identifiers?.obfuscatedExternalAccountId,
    status: STATUSES[purchase.subscriptionState] ?? 'expired',
    expiresAt: expiryTime ? Date.parse(expiryTime) : 0,
    willRenew: Boolean(autoRenewingPlan?.autoRenewEnabled),
    isTestPurchase: Boolean(purchase.testPurchase),
    replacedStoreId: purchase.linkedPurchaseToken,
    needsAcknowledgement:
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Returns Google Play's part of `createReceiptVerifier`. It authenticates as the functions' service account. */
export function createPlayStoreVerifier({PLAY_PACKAGE_NAME: packageName}) {
  if (!packageName) {
    return null;
  }
  const auth = new GoogleAuth({scopes: [API_SCOPE]});

  function sendRequest(path, options) {
    return auth.request({
      url: `${API_URL}/applications/${packageName}/purchases/${path}`,
      timeout: REQUEST_TIMEOUT_MS,
      ...options,
    });
  }

  async function fetchPurchase(purchaseToken) {
    try {
      const {data} = await sendRequest(
        `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      );
      return data;
    } catch (error) {
      const message = `subscriptionsv2.get failed: ${error.status ?? error.message}`;
      throw INVALID_TOKEN_HTTP_STATUSES.includes(error.status)
        ? createInvalidReceiptRefusal(message)
        : createUnavailableRefusal(message);
    }
  }

  async function verifyReceipt(purchaseToken) {
    return convertSubscription(
      purchaseToken,
      await fetchPurchase(purchaseToken),
    );
  }

  return {
    verifyReceipt,

    async verifyNotification(payload) {
      const event =
        payload.subscriptionNotification ?? payload.voidedPurchaseNotification;
      return event && payload.packageName === packageName
        ? verifyReceipt(event.purchaseToken)
        : null;
    },

    async acknowledgeSubscription({productId, storeId}) {
      try {
        await sendRequest(
          `subscriptions/${productId}/tokens/${encodeURIComponent(storeId)}:acknowledge`,
          {method: 'POST', data: {}},
        );
      } catch (error) {
        throw createUnavailableRefusal(
          `subscriptions.acknowledge failed: ${error.status ?? error.message}`,
        );
      }
    },
  };
}
