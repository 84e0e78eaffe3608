import {FieldValue} from 'firebase-admin/firestore';

import {getSubscriptionStatus, isEntitledStatus} from '../domain/billing.js';

function isEntitled(subscription, now) {
  return isEntitledStatus(getSubscriptionStatus(subscription, now));
}

/** Returns the `subscription` field of the user who owns `purchases`, or null. */
export function selectSubscription(purchases, now) {
  const candidates = purchases
    .filter(({isReplaced, status}) => !isReplaced && status !== 'abandoned')
    .sort((first, second) => second.expiresAt - first.expiresAt);
  const selected =
    candidates.find((purchase) => isEntitled(purchase, now)) ??
    candidates.find(({status}) => status === 'pending') ??
    candidates[0];
  if (!selected) {
    return null;
  }
  const {store, productId, status, expiresAt, willRenew} = selected;
  return {store, productId, status, expiresAt, willRenew};
}

/** Returns the user's plan fields. The Organization plan takes precedence over `subscription`. */
export function createPlanFields({subscription = null, isOrganization, now}) {
  const fields = {subscription, updatedAt: FieldValue.serverTimestamp()};
  if (isOrganization) {
    return {...fields, plan: 'organization', planExpiresAt: null};
  }
  return subscription && isEntitled(subscription, now)
    ? {...fields, plan: 'host', planExpiresAt: subscription.expiresAt}
    : {...fields, plan: 'personal', planExpiresAt: null};
}
