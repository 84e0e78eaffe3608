import {onRequest} from 'firebase-functions/https';
import {onMessagePublished} from 'firebase-functions/pubsub';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {STORES} from '../domain/billing.js';
import {generatedIdSchema} from '../domain/ids.js';
import {organizationInquirySchema} from '../domain/organizationInquiries.js';
import {preparePurchase} from './preparePurchase.js';
import {handleStoreNotification, verifyPurchase} from './purchaseHandlers.js';
import {submitOrganizationInquiry} from './submitOrganizationInquiry.js';

const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.object({store: z.enum(STORES)});
const receiptSchema = storeSchema.extend({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
const inquirySchema = organizationInquirySchema.extend({
  requestId: generatedIdSchema,
});

export function createBillingFunctions({
  firestore,
  auth,
  receiptVerifier,
  billingSecrets: secrets = [],
}) {
  const dependencies = {firestore, auth, receiptVerifier};

  function handleNotification(store, payload) {
    return handleStoreNotification({
      ...dependencies,
      store,
      payload,
      now: Date.now(),
    });
  }

  return {
    preparePurchase: createCallable({
      schema: storeSchema,
      handler: preparePurchase,
      dependencies,
    }),
    verifyPurchase: createCallable({
      schema: receiptSchema,
      handler: verifyPurchase,
      dependencies,
      secrets,
    }),
    submitOrganizationInquiry: createCallable({
      schema: inquirySchema,
      handler: submitOrganizationInquiry,
      dependencies,
    }),
    // A rejection responds with status 500, after which Apple retries.
    receiveAppStoreNotification: onRequest(
      {secrets},
      async (request, response) => {
        const {isValid} = await handleNotification('appStore', request.body);
        response.sendStatus(isValid ? 200 : 400);
      },
    ),
    receivePlayStoreNotification: onMessagePublished(
      {topic: 'play-billing', retry: true},
      (event) => handleNotification('playStore', event.data.message.json),
    ),
  };
}
