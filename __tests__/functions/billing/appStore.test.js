import {randomUUID} from 'node:crypto';

import {
  APIException,
  AppStoreServerAPIClient,
  Status,
} from '@apple/app-store-server-library';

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
import {createCertificateChain, signJws} from '../../support/certificateChain';
import {NOW} from '../../support/handlers';

jest.mock('firebase-functions/logger');

const APP_ID = 1234567890;
const trustedChain = createCertificateChain();
const untrustedChain = createCertificateChain();
const {submitReceipt, deliverNotification} = bindHandlers({
  store: 'appStore',
  receiptVerifier: createReceiptVerifier({
    APP_STORE_APP_ID: String(APP_ID),
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_ROOT_CERTIFICATES: trustedChain.root.base64,
  }),
});
const getStatuses = jest.spyOn(
  AppStoreServerAPIClient.prototype,
  'getAllSubscriptionStatuses',
);

let buyer;
let originalTransactionId;

function signTransaction(changes, chain = trustedChain) {
  const transaction = {
    originalTransactionId,
    bundleId: APPLICATION_ID,
    environment: 'Production',
    productId: HOST_PRODUCT_IDS.monthly,
    appAccountToken: buyer.accountToken,
    expiresDate: EXPIRES_AT,
    signedDate: NOW,
  };
  return signJws({...transaction, ...changes}, chain);
}

function createNotification(chain = trustedChain, environment = 'Production') {
  const data = {
    appAppleId: APP_ID,
    bundleId: APPLICATION_ID,
    environment,
    signedTransactionInfo: signTransaction({environment}),
  };
  return {signedPayload: signJws({data, signedDate: NOW}, chain)};
}

function setStoreState({status = Status.ACTIVE, transaction, renewal} = {}) {
  const item = {
    originalTransactionId,
    status,
    signedTransactionInfo: signTransaction(transaction),
    signedRenewalInfo: signJws(
      {
        environment: 'Production',
        autoRenewStatus: 1,
        signedDate: NOW,
        ...renewal,
      },
      trustedChain,
    ),
  };
  getStatuses.mockResolvedValue({data: [{lastTransactions: [item]}]});
}

beforeEach(async () => {
  buyer = await createBuyer();
  originalTransactionId = randomUUID();
  setStoreState();
});

describe('a Sandbox transaction', () => {
  const sandbox = {environment: 'Sandbox'};

  beforeEach(() => setStoreState({transaction: sandbox, renewal: sandbox}));

  test('grants Host to a tester', async () => {
    await createAuthUser(buyer, {tester: true});

    await submitReceipt(buyer, signTransaction(sandbox));

    expect(await readPlan(buyer)).toBe('host');
  });

  test('is refused for another member', async () => {
    await createAuthUser(buyer, {editor: true});

    expect(await submitReceipt(buyer, signTransaction(sandbox))).toBe(
      'test-purchase',
    );
    expect(await readPlan(buyer)).toBe('personal');
  });

  test('grants another member nothing through a notification', async () => {
    const notification = createNotification(trustedChain, 'Sandbox');

    expect(await deliverNotification(notification)).toEqual({isValid: true});
    expect(await readPlan(buyer)).toBe('personal');
  });
});

describe('verifyPurchase grants Host', () => {
  test('until the expiresDate of a valid transaction', async () => {
    expect(await submitReceipt(buyer, signTransaction())).toBeNull();

    expect(await readUser(buyer)).toMatchObject({
      plan: 'host',
      planExpiresAt: EXPIRES_AT,
      subscription: {store: 'appStore', status: 'active', willRenew: true},
    });
  });

  test('to only the first account that submits a transaction without a token', async () => {
    setStoreState({transaction: {appAccountToken: undefined}});
    const receipt = signTransaction({appAccountToken: undefined});

    expect(await submitReceipt(buyer, receipt)).toBeNull();
    expect(await submitReceipt(await createBuyer(), receipt)).toBe(
      'other-account',
    );
  });

  test('to only the new account after a resubscription with its token', async () => {
    await submitReceipt(buyer, signTransaction());
    const newBuyer = await createBuyer();
    const transaction = {appAccountToken: newBuyer.accountToken};
    setStoreState({transaction});

    await submitReceipt(newBuyer, signTransaction(transaction));

    expect(await readPlan(newBuyer)).toBe('host');
    expect(await readPlan(buyer)).toBe('personal');
  });
});

describe('verifyPurchase refuses', () => {
  async function expectRefusal(receipt, expectedReason, caller = buyer) {
    expect(await submitReceipt(caller, receipt)).toBe(expectedReason);
    expect(await readPlan(caller)).toBe('personal');
  }

  test('a receipt forged with another root', async () => {
    await expectRefusal(signTransaction({}, untrustedChain), 'invalid-receipt');
  });

  test('a receipt forged with the trusted certificates and another key', async () => {
    const leaf = {
      ...trustedChain.leaf,
      privateKey: untrustedChain.leaf.privateKey,
    };

    await expectRefusal(
      signTransaction({}, {...trustedChain, leaf}),
      'invalid-receipt',
    );
  });

  test.each([
    {bundleId: 'com.example.other'},
    {environment: 'Xcode'},
    {environment: 'LocalTesting'},
  ])('a receipt with %j', async (changes) => {
    await expectRefusal(signTransaction(changes), 'invalid-receipt');
  });

  test('a receipt for another product', async () => {
    const transaction = {productId: 'streamside.other'};
    setStoreState({transaction});

    await expectRefusal(signTransaction(transaction), 'invalid-receipt');
  });

  test('an expired receipt', async () => {
    const transaction = {expiresDate: NOW - DAY_MS};
    setStoreState({status: Status.EXPIRED, transaction});

    await expectRefusal(signTransaction(transaction), 'inactive-subscription');
  });

  test('a receipt that was signed before its refund', async () => {
    setStoreState({status: Status.REVOKED, transaction: {revocationDate: NOW}});

    await expectRefusal(signTransaction(), 'inactive-subscription');
  });

  test('the receipt of another account', async () => {
    await expectRefusal(
      signTransaction(),
      'other-account',
      await createBuyer(),
    );
  });

  test('the receipt of the fake store', async () => {
    const {purchase} = await createFakeBilling().purchase({
      productId: HOST_PRODUCT_IDS.monthly,
      accountToken: buyer.accountToken,
    });

    await expectRefusal(purchase.receipt, 'invalid-receipt');
  });

  test('a valid receipt while the API fails', async () => {
    getStatuses.mockRejectedValue(new APIException(500));

    await expectRefusal(signTransaction(), 'verifier-unavailable');
  });
});

describe('a notification', () => {
  const RENEWED_EXPIRES_AT = EXPIRES_AT + 30 * DAY_MS;

  beforeEach(() => submitReceipt(buyer, signTransaction()));

  test.each([
    [
      'a renewal',
      {transaction: {expiresDate: RENEWED_EXPIRES_AT}},
      {plan: 'host', planExpiresAt: RENEWED_EXPIRES_AT},
    ],
    [
      'a cancellation',
      {renewal: {autoRenewStatus: 0}},
      {plan: 'host', subscription: {willRenew: false}},
    ],
    [
      'a grace period',
      {
        status: Status.BILLING_GRACE_PERIOD,
        transaction: {expiresDate: NOW - DAY_MS},
        renewal: {gracePeriodExpiresDate: NOW + DAY_MS},
      },
      {plan: 'host', planExpiresAt: NOW + DAY_MS},
    ],
    [
      'a billing retry',
      {status: Status.BILLING_RETRY},
      {plan: 'personal', subscription: {status: 'on-hold'}},
    ],
    [
      'an expiry',
      {status: Status.EXPIRED},
      {plan: 'personal', subscription: {status: 'expired'}},
    ],
    [
      'a refund',
      {status: Status.REVOKED},
      {plan: 'personal', subscription: {status: 'refunded'}},
    ],
  ])('records %s', async (_event, storeState, expectedUser) => {
    setStoreState(storeState);

    await deliverNotification(createNotification());

    expect(await readUser(buyer)).toMatchObject(expectedUser);
  });

  test('from before a refund grants nothing when it arrives after it', async () => {
    const earlierNotification = createNotification();
    setStoreState({status: Status.REVOKED});
    await deliverNotification(createNotification());

    await deliverNotification(earlierNotification, NOW + 1);

    expect(await readPlan(buyer)).toBe('personal');
  });

  test('with a forged signature is invalid', async () => {
    expect(
      await deliverNotification(createNotification(untrustedChain)),
    ).toEqual({isValid: false});
  });

  test('without a body is invalid', async () => {
    expect(await deliverNotification(undefined)).toEqual({isValid: false});
  });
});
