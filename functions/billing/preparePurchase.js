import {randomUUID} from 'node:crypto';

import {FieldValue} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {getEffectivePlan} from '../domain/plans.js';
import {requireStoreVerifier} from './storeRefusals.js';

/**
 * Resolves the `accountToken` that binds a purchase to `userId`. Refuses, before
 * any payment, a purchase that could not be verified or would duplicate a plan.
 */
export async function preparePurchase({
  firestore,
  receiptVerifier,
  userId,
  input,
  now,
}) {
  requireStoreVerifier(receiptVerifier, input.store);
  const reference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    const plan = getEffectivePlan(user, now);
    if (plan !== 'personal') {
      throw createRefusal({
        reason: 'already-subscribed',
        message: `userId ${userId} already has plan ${plan}`,
      });
    }
    const accountToken = user?.billingAccountToken ?? randomUUID();
    transaction.set(
      reference,
      {
        billingAccountToken: accountToken,
        updatedAt: FieldValue.serverTimestamp(),
      },
      {merge: true},
    );
    return {accountToken};
  });
}
