import {createHashId} from '../documents/createHashId.js';
import {TESTER_ROLE} from '../domain/roles.js';
import {createPlanFields, selectSubscription} from './planFields.js';

const UNPAID_STATUSES = ['pending', 'abandoned'];

// A purchase token has no documented maximum length; a document ID has.
function getPurchaseReference({firestore, store, storeId}) {
  const hash = createHashId(storeId);
  return firestore.doc(`purchases/${store}-${hash}`);
}

async function findTokenOwnerId(transaction, {firestore, accountToken}) {
  if (!accountToken) {
    return undefined;
  }
  const {docs} = await transaction.get(
    firestore
      .collection('users')
      .where('billingAccountToken', '==', accountToken),
  );
  return docs[0]?.id;
}

async function isTester(auth, userId) {
  const {users} = await auth.getUsers([{uid: userId}]);
  return users[0]?.customClaims?.[TESTER_ROLE] === true;
}

/** Resolves the plan of `userId` with `changedPurchases`, a map by document ID, applied. Null for a deleted account. */
async function readPlanUpdate(
  transaction,
  {firestore, userId, changedPurchases, now},
) {
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  if (!user.exists) {
    return null;
  }
  const {docs} = await transaction.get(
    firestore.collection('purchases').where('userId', '==', userId),
  );
  const purchases = Object.values({
    ...Object.fromEntries(docs.map((stored) => [stored.id, stored.data()])),
    ...changedPurchases,
  }).filter((purchase) => purchase.userId === userId);
  const fields = createPlanFields({
    subscription: selectSubscription(purchases, now),
    isOrganization: user.get('plan') === 'organization',
    now,
  });
  return {reference: user.ref, fields};
}

async function writePurchases(transaction, {userIds, ...context}) {
  const {firestore, changedPurchases} = context;
  const planUpdates = await Promise.all(
    [...new Set(userIds)].map((userId) =>
      readPlanUpdate(transaction, {...context, userId}),
    ),
  );
  for (const [purchaseId, purchase] of Object.entries(changedPurchases)) {
    transaction.set(firestore.doc(`purchases/${purchaseId}`), purchase);
  }
  for (const {reference, fields} of planUpdates.filter(Boolean)) {
    transaction.update(reference, fields);
  }
}

/**
 * Stores `subscription`, requested from the store at `now`, and recomputes each
 * affected plan. The owner is the account with its account token, else its
 * recorded owner, else `claimantId`. Resolves the purchase document, or null
 * when it has no owner, or is a test purchase whose owner is not a tester.
 */
export function recordPurchase({
  firestore,
  auth,
  store,
  subscription,
  claimantId,
  now,
}) {
  const {storeId, replacedStoreId, accountToken, isTestPurchase} = subscription;
  const {productId, status, expiresAt, willRenew} = subscription;

  return firestore.runTransaction(async (transaction) => {
    const readPurchase = (id) =>
      transaction.get(getPurchaseReference({firestore, store, storeId: id}));

    const stored = await readPurchase(storeId);
    if (stored.get('checkedAt') > now || stored.get('isReplaced')) {
      return stored.data();
    }
    const replaced = replacedStoreId
      ? await readPurchase(replacedStoreId)
      : null;
    const previousOwnerIds = [stored, replaced]
      .map((snapshot) => snapshot?.get('userId'))
      .filter(Boolean);
    const userId =
      (await findTokenOwnerId(transaction, {firestore, accountToken})) ??
      previousOwnerIds[0] ??
      claimantId;
    if (!userId || (isTestPurchase && !(await isTester(auth, userId)))) {
      return null;
    }

    const purchase = {
      userId,
      store,
      storeId,
      productId,
      status,
      expiresAt,
      willRenew,
      checkedAt: now,
    };
    const changedPurchases = {[stored.id]: purchase};
    if (replaced && !UNPAID_STATUSES.includes(status)) {
      changedPurchases[replaced.id] = {
        userId,
        status: 'expired',
        isReplaced: true,
      };
    }
    await writePurchases(transaction, {
      firestore,
      changedPurchases,
      userIds: [userId, ...previousOwnerIds],
      now,
    });
    return purchase;
  });
}
