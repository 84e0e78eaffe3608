import {callFunction} from '../backend/callFunction';

/** When a restore finds several purchases, the first of these outcomes is reported. */
const RESTORE_OUTCOMES = [
  'subscribed',
  'unverified',
  'pending',
  'other-account',
  'test-purchase',
];

/** The refusals of `verifyPurchase` that are outcomes under their own name. */
const REFUSAL_OUTCOMES = ['other-account', 'test-purchase'];

/** The outcomes after which the store keeps the purchase for another verification. */
const RETRIED_OUTCOMES = ['unverified', 'pending'];

async function requestVerification({backend, billing}, {receipt}) {
  try {
    await callFunction(backend, 'verifyPurchase', {
      store: billing.store,
      receipt,
    });
    return 'subscribed';
  } catch ({details}) {
    if (details?.reason === 'inactive-subscription') {
      return details.status === 'pending' ? 'pending' : 'inactive';
    }
    return REFUSAL_OUTCOMES.includes(details?.reason)
      ? details.reason
      : 'unverified';
  }
}

/** Resolves `subscribed`, `pending`, `inactive`, `other-account`, `test-purchase` or `unverified`. */
async function completePurchase(services, purchase) {
  const outcome = await requestVerification(services, purchase);
  if (!RETRIED_OUTCOMES.includes(outcome)) {
    await services.billing.finishPurchase(purchase);
  }
  return outcome;
}

// In sequence, because the verifications write the same documents.
async function completePurchases(services, purchases) {
  const outcomes = [];
  for (const purchase of purchases) {
    outcomes.push(await completePurchase(services, purchase));
  }
  return outcomes;
}

/** Resolves `cancelled`, `failed` or an outcome of `completePurchase`. Rejects only before the store opens. */
export async function purchaseSubscription(services, productId) {
  const {backend, billing} = services;
  const {accountToken} = await callFunction(backend, 'preparePurchase', {
    store: billing.store,
  });
  let result;
  try {
    result = await billing.purchase({productId, accountToken});
  } catch {
    return 'failed';
  }
  return result.status === 'purchased'
    ? completePurchase(services, result.purchase)
    : result.status;
}

/** Resolves `restore-failed` or an outcome of `completePurchase`. */
export async function restoreSubscription(services) {
  let purchases;
  try {
    purchases = await services.billing.restore();
  } catch {
    return 'restore-failed';
  }
  const outcomes = await completePurchases(services, purchases);
  return (
    RESTORE_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'inactive'
  );
}

/** Verifies the purchases that were interrupted, approved later or made outside the app. */
export async function completeUnfinishedPurchases(services) {
  // A phone without a store account rejects on every launch.
  const purchases = await services.billing
    .listUnfinishedPurchases()
    .catch(() => []);
  await completePurchases(services, purchases);
}
