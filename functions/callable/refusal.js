import {HttpsError} from 'firebase-functions/https';

/**
 * Returns the error with which a handler refuses a request. The app chooses its
 * words by `details.reason` and fills their placeholders from the other details.
 */
export function createRefusal({
  code = 'failed-precondition',
  reason,
  message,
  ...values
}) {
  return new HttpsError(code, message, {reason, ...values});
}
