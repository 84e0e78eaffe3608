import {randomUUID} from 'node:crypto';

import {GoogleAuth} from 'google-auth-library';

import {createFakeBilling} from '../../../dev/fakes/billing';
import {createReceiptVerifier} from '../../../functions/billing/receiptVerifier';
import {
  APPLICATION_ID,
  HOST_PRODUCT_IDS,
} from '../../../functions/domain/billing';
import {DAY_MS} from '../../../functions/domain/durations';
import {
  bindHandlers,
  createAuthUser,
  createBuyer,
  EXPIRES_AT,
  readPlan,
  readUser,
} from '../../support/billingFunctions';
import {setPlan} from '../../support/groupFunctions';
import {firestore, NOW} from '../../support/handlers';

jest.mock('firebase-functions/logger');

const PURCHASES_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const productId = HOST_PRODUCT_IDS.yearly;
const {submitReceipt, deliverNotification} = bindHandlers({
  store: 'playStore',
  receiptVerifier: createReceiptVerifier({PLAY_PACKAGE_NAME: APPLICATION_ID}),
});
const purchasesByUrl = new Map();
const sendRequest = jest
  .spyOn(GoogleAuth.prototype, 'request')
  .mockImplementation(async ({url, method}) => {
    if (method !== 'POST' && !purchasesByUrl.has(url)) {
      throw createHttpError(404);
    }
    return {data: purchasesByUrl.get(url)};
  });

let buyer;
let purchaseToken;

function createHttpError(status) {
  return Object.assign(new Error(`HTTP status ${status}`), {status});
}

function setStoreState({
  token = purchaseToken,
  state = 'ACTIVE',
  expiresAt = EXPIRES_AT,
  ...fields
} = {}) {
  purchasesByUrl.set(`${PURCHASES_URL}/subscriptionsv2/tokens/${token}`, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: {
      obfuscatedExternalAccountId: buyer.accountToken,
    },
    lineItems: [
      {
        productId,
        expiryTime: new Date(expiresAt).toISOString(),
        autoRenewingPlan: {autoRenewEnabled: state === 'ACTIVE'},
      },
    ],
    ...fields,
  });
}

function createNotification(eventName = 'subscriptionNotification') {
  return {packageName: APPLICATION_ID, [eventName]: {purchaseToken}};
}

function listAcknowledgementUrls() {
  return sendRequest.mock.calls
    .filter(([{method}]) => method === 'POST')
    .map(([{url}]) => url);
}

beforeEach(async () => {
  sendRequest.mockClear();
  buyer = await createBuyer();
  purchaseToken = randomUUID();
  setStoreState();
});

describe('verifyPurchase', () => {
  test.each([
    ['ACTIVE', 'host'],
    ['CANCELED', 'host'],
    ['IN_GRACE_PERIOD', 'host'],
    ['PENDING', 'personal'],
    ['PENDING_PURCHASE_CANCELED', 'personal'],
    ['ON_HOLD', 'personal'],
    ['PAUSED', 'personal'],
    ['EXPIRED', 'personal'],
    ['UNSPECIFIED', 'personal'],
  ])('maps state %s to plan %s', async (state, expectedPlan) => {
    setStoreState({state});

    await submitReceipt(buyer, purchaseToken);

    expect(await readPlan(buyer)).toBe(expectedPlan);
  });

  test.each([
    [{tester: true}, 'host'],
    [{}, 'personal'],
  ])(
    'maps a test purchase with claims %j to plan %s',
    async (claims, expectedPlan) => {
      await createAuthUser(buyer, claims);
      setStoreState({testPurchase: {}});

      await submitReceipt(buyer, purchaseToken);

      expect(await readPlan(buyer)).toBe(expectedPlan);
    },
  );

  test('acknowledges a paid purchase', async () => {
    await submitReceipt(buyer, purchaseToken);

    expect(listAcknowledgementUrls()).toEqual([
      `${PURCHASES_URL}/subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`,
    ]);
  });

  test.each([
    {state: 'PENDING'},
    {acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'},
  ])('does not acknowledge a purchase with %j', async (storeState) => {
    setStoreState(storeState);

    await submitReceipt(buyer, purchaseToken);

    expect(listAcknowledgementUrls()).toEqual([]);
  });

  test.each([
    ['a token of another app', 400, 'invalid-receipt'],
    ['a forged token', 404, 'invalid-receipt'],
    ['a request without permission', 403, 'verifier-unavailable'],
    ['a request during an outage', 503, 'verifier-unavailable'],
  ])('refuses %s (HTTP %i)', async (_description, status, expectedReason) => {
    sendRequest.mockRejectedValueOnce(createHttpError(status));

    expect(await submitReceipt(buyer, purchaseToken)).toBe(expectedReason);
  });

  test('refuses a canceled subscription after its expiryTime', async () => {
    setStoreState({state: 'CANCELED', expiresAt: NOW - DAY_MS});

    expect(await submitReceipt(buyer, purchaseToken)).toBe(
      'inactive-subscription',
    );
  });

  test('refuses the token of another account', async () => {
    expect(await submitReceipt(await createBuyer(), purchaseToken)).toBe(
      'other-account',
    );
  });

  test('refuses the receipt of the fake store', async () => {
    const {purchase} = await createFakeBilling().purchase({
      ...buyer,
      productId,
    });

    expect(await submitReceipt(buyer, purchase.receipt)).toBe(
      'invalid-receipt',
    );
  });

  test.each([
    ['ACTIVE', 'inactive-subscription'],
    ['PENDING', null],
  ])(
    'answers a token whose replacement is %s with %j',
    async (state, expectedReason) => {
      const token = randomUUID();
      setStoreState({token, state, linkedPurchaseToken: purchaseToken});
      await submitReceipt(buyer, token);

      expect(await submitReceipt(buyer, purchaseToken)).toBe(expectedReason);
    },
  );

  test('keeps Host when another purchase of the account expires', async () => {
    await submitReceipt(buyer, purchaseToken);
    const token = randomUUID();
    setStoreState({token, state: 'EXPIRED', expiresAt: NOW});

    await submitReceipt(buyer, token);

    expect(await readPlan(buyer)).toBe('host');
  });

  test('keeps the Organization plan beyond the expiry of a subscription', async () => {
    await setPlan(buyer.userId, {plan: 'organization'});

    await submitReceipt(buyer, purchaseToken);

    expect(await readPlan(buyer, EXPIRES_AT)).toBe('organization');
  });
});

describe('a notification', () => {
  test('grants a purchase that the app never submitted', async () => {
    await deliverNotification(createNotification());

    expect(await readPlan(buyer)).toBe('host');
  });

  test('attributes a resubscription made in the Play Store app', async () => {
    setStoreState({
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: {
          obfuscatedExternalAccountId: buyer.accountToken,
        },
      },
    });

    await deliverNotification(createNotification());

    expect(await readPlan(buyer)).toBe('host');
  });

  test('of a voided purchase ends the plan', async () => {
    await submitReceipt(buyer, purchaseToken);
    setStoreState({state: 'EXPIRED', expiresAt: NOW});

    await deliverNotification(createNotification('voidedPurchaseNotification'));

    expect(await readPlan(buyer)).toBe('personal');
  });

  test('that is repeated does not extend the plan', async () => {
    await deliverNotification(createNotification());
    await deliverNotification(createNotification(), NOW + DAY_MS);

    expect((await readUser(buyer)).planExpiresAt).toBe(EXPIRES_AT);
  });

  test('does not overwrite a state that was fetched later', async () => {
    setStoreState({state: 'EXPIRED'});
    await deliverNotification(createNotification(), NOW + 1);
    setStoreState({state: 'ACTIVE'});

    await deliverNotification(createNotification(), NOW);

    expect(await readPlan(buyer)).toBe('personal');
  });

  test('does not recreate a deleted account', async () => {
    await submitReceipt(buyer, purchaseToken);
    await firestore.doc(`users/${buyer.userId}`).delete();

    await deliverNotification(createNotification());

    expect(await readUser(buyer)).toBeUndefined();
  });

  test('rejects during an outage, so that it is delivered again', async () => {
    sendRequest.mockRejectedValueOnce(createHttpError(503));

    await expect(deliverNotification(createNotification())).rejects.toThrow(
      '503',
    );
  });
});
