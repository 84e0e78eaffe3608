import * as logger from 'firebase-functions/logger';

import {createRefusal} from '../callable/refusal.js';

/** Returns the refusal of data that the store did not issue for this app. */
export function createInvalidReceiptRefusal(message) {
  return createRefusal({
    code: 'invalid-argument',
    reason: 'invalid-receipt',
    message,
  });
}

export function isInvalidReceipt(error) {
  return error.details?.reason === 'invalid-receipt';
}

/** Returns the refusal of a request that can succeed later, and logs it for the operator. */
export function createUnavailableRefusal(message) {
  logger.error(message);
  return createRefusal({
    code: 'unavailable',
    reason: 'verifier-unavailable',
    message,
  });
}

/** Returns the verifier of `store`, or refuses when the operator has not configured it. */
export function requireStoreVerifier(receiptVerifier, store) {
  if (!receiptVerifier[store]) {
    throw createUnavailableRefusal(`store ${store} is not configured`);
  }
  return receiptVerifier[store];
}
