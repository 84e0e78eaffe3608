/** The iOS bundle ID and the Android application ID. */
export const APPLICATION_ID = 'app.streamside.mobile';

export const STORES = ['appStore', 'playStore'];

/** The product ID of each billing period, identical in both stores. */
export const HOST_PRODUCT_IDS = {
  yearly: 'streamside.host.yearly',
  monthly: 'streamside.host.monthly',
};

/** Returns `yearly` or `monthly`, or undefined for a product that is not the Host plan. */
export function getBillingPeriod(productId) {
  return Object.keys(HOST_PRODUCT_IDS).find(
    (period) => HOST_PRODUCT_IDS[period] === productId,
  );
}

export function isEntitledStatus(status) {
  return status === 'active' || status === 'grace-period';
}

/**
 * Returns the status at `now`: `active`, `grace-period`, `pending`, `abandoned`
 * (never paid), `on-hold`, `paused`, `expired` or `refunded`.
 */
export function getSubscriptionStatus({status, expiresAt}, now) {
  return isEntitledStatus(status) && expiresAt <= now ? 'expired' : status;
}
