import {randomUUID} from 'node:crypto';

import {DAY_MS} from '@streamside/functions/domain/durations';

import {adminAuth} from '../../dev/seed/admin.mjs';
import {
  handleStoreNotification,
  verifyPurchase,
} from '../../functions/billing/purchaseHandlers';
import {getEffectivePlan} from '../../functions/domain/plans';
import {setPlan} from './groupFunctions';
import {firestore, getRefusalReason, NOW, readDocument} from './handlers';

export const EXPIRES_AT = NOW + 30 * DAY_MS;

/** Writes a user who has an account token, and resolves `{userId, accountToken}`. */
export async function createBuyer(fields) {
  const buyer = {userId: randomUUID(), accountToken: randomUUID()};
  await setPlan(buyer.userId, {
    billingAccountToken: buyer.accountToken,
    ...fields,
  });
  return buyer;
}

/** Creates the Auth user of `buyer`, with the custom `claims`. */
export async function createAuthUser({userId}, claims) {
  await adminAuth.createUser({uid: userId});
  await adminAuth.setCustomUserClaims(userId, claims);
}

export function readUser({userId}) {
  return readDocument(`users/${userId}`);
}

export async function readPlan(buyer, now = NOW) {
  return getEffectivePlan(await readUser(buyer), now);
}

/** Returns the handlers for `store`. `submitReceipt` resolves the refusal reason, or null. */
export function bindHandlers({store, receiptVerifier}) {
  const dependencies = {firestore, auth: adminAuth, receiptVerifier};
  return {
    submitReceipt: ({userId}, receipt) =>
      getRefusalReason(
        verifyPurchase({
          ...dependencies,
          userId,
          input: {store, receipt},
          now: NOW,
        }),
      ),
    deliverNotification: (payload, now = NOW) =>
      handleStoreNotification({...dependencies, store, payload, now}),
  };
}
