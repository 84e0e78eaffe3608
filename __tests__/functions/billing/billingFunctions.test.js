import {createFakeReceiptVerifier} from '../../../dev/functions/receiptVerifier';
import {preparePurchase} from '../../../functions/billing/preparePurchase';
import {createReceiptVerifier} from '../../../functions/billing/receiptVerifier';
import {submitOrganizationInquiry} from '../../../functions/billing/submitOrganizationInquiry';
import {STORES} from '../../../functions/domain/billing';
import {bindHandlers, createBuyer} from '../../support/billingFunctions';
import {firestore, getRefusalReason, NOW} from '../../support/handlers';

jest.mock('firebase-functions/logger');

function requestAccountToken({
  userId,
  store = 'appStore',
  receiptVerifier = createFakeReceiptVerifier(),
}) {
  return preparePurchase({
    firestore,
    receiptVerifier,
    userId,
    input: {store},
    now: NOW,
  });
}

describe.each(STORES)('with %s unconfigured', (store) => {
  const receiptVerifier = createReceiptVerifier({});

  test('verifyPurchase refuses', async () => {
    const {submitReceipt} = bindHandlers({store, receiptVerifier});

    expect(await submitReceipt(await createBuyer(), 'receipt')).toBe(
      'verifier-unavailable',
    );
  });

  test('preparePurchase refuses', async () => {
    const request = requestAccountToken({
      userId: 'buyer',
      store,
      receiptVerifier,
    });

    expect(await getRefusalReason(request)).toBe('verifier-unavailable');
  });
});

test('preparePurchase returns the same token each time', async () => {
  const expectedResult = await requestAccountToken({userId: 'buyer'});

  expect(await requestAccountToken({userId: 'buyer'})).toEqual(expectedResult);
});

test.each([
  [{plan: 'host', planExpiresAt: NOW + 1}, 'already-subscribed'],
  [{plan: 'organization'}, 'already-subscribed'],
  [{plan: 'host', planExpiresAt: NOW}, null],
])('preparePurchase answers %j with %j', async (fields, expectedReason) => {
  const request = requestAccountToken(await createBuyer(fields));

  expect(await getRefusalReason(request)).toBe(expectedReason);
});

test('submitOrganizationInquiry stores a retried request once', async () => {
  const request = {
    firestore,
    userId: 'pastor',
    claims: {email: 'pastor@example.com'},
    input: {requestId: 'request1', organizationName: 'Grace Chapel'},
    now: NOW,
  };

  await submitOrganizationInquiry(request);
  await submitOrganizationInquiry(request);

  const {docs} = await firestore.collection('organizationInquiries').get();
  expect(docs.map((inquiry) => inquiry.data())).toEqual([
    {
      organizationName: 'Grace Chapel',
      userId: 'pastor',
      accountEmail: 'pastor@example.com',
      createdAt: NOW,
    },
  ]);
});
