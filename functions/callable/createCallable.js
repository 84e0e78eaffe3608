import {onCall} from 'firebase-functions/https';
import {prettifyError} from 'zod';

import {createRefusal} from './refusal.js';

/**
 * Returns a callable that requires sign-in, validates its data with `schema`
 * and resolves `handler({...dependencies, userId, claims, input, now})`.
 * Other properties are `onCall` options.
 */
export function createCallable({schema, handler, dependencies, ...options}) {
  return onCall(options, async ({auth, data}) => {
    if (!auth) {
      throw createRefusal({
        code: 'unauthenticated',
        reason: 'unauthenticated',
        message: 'request.auth is missing',
      });
    }
    const result = schema.safeParse(data);
    if (!result.success) {
      throw createRefusal({
        code: 'invalid-argument',
        reason: 'invalid-input',
        message: prettifyError(result.error),
      });
    }
    return handler({
      ...dependencies,
      userId: auth.uid,
      claims: auth.token,
      input: result.data,
      now: Date.now(),
    });
  });
}
