import {onCall} from 'firebase-functions/https';
import {prettifyError} from 'zod';

import {isDeletionPending} from '../accountDeletion/deletionRecords.js';
import {isSuspended} from '../moderation/suspensionRecords.js';
import {createRefusal} from './refusal.js';

function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw createRefusal({
      code: 'invalid-argument',
      reason: 'invalid-input',
      message: prettifyError(result.error),
    });
  }
  return result.data;
}

/** Resolves `{isSuspended}`. The ID token of a deleted account stays valid for up to an hour. */
async function requireAccount({firestore, auth, allowsSuspended}) {
  if (auth) {
    const [hasDeletion, hasSuspension] = await Promise.all([
      isDeletionPending(firestore, auth.uid),
      isSuspended(firestore, auth.uid),
    ]);
    if (!hasDeletion && (allowsSuspended || !hasSuspension)) {
      return {isSuspended: hasSuspension};
    }
  }
  throw createRefusal({
    code: 'unauthenticated',
    reason: 'unauthenticated',
    message: 'request.auth is missing or belongs to an inactive account',
  });
}

/**
 * Returns a callable that requires sign-in, validates its data with `schema`
 * and resolves `handler({...dependencies, userId, claims, isSuspended, input, now})`.
 * It refuses a suspended account unless `allowsSuspended` is true.
 * `dependencies` must include `firestore`. Other properties are `onCall` options.
 */
export function createCallable({
  schema,
  handler,
  dependencies,
  allowsSuspended = false,
  ...options
}) {
  return onCall(options, async ({auth, data}) => {
    const account = await requireAccount({
      firestore: dependencies.firestore,
      auth,
      allowsSuspended,
    });
    return handler({
      ...dependencies,
      userId: auth.uid,
      claims: auth.token,
      isSuspended: account.isSuspended,
      input: parseInput(schema, data),
      now: Date.now(),
    });
  });
}

/** Returns a callable that needs no sign-in and resolves `handler({...dependencies, input})`. */
export function createPublicCallable({schema, handler, dependencies}) {
  return onCall(async ({data}) =>
    handler({...dependencies, input: parseInput(schema, data)}),
  );
}
