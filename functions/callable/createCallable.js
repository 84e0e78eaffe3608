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

/** The ID token of a deleted or suspended account stays valid for up to an hour. */
async function isActiveAccount(firestore, userId) {
  const results = await Promise.all([
    isDeletionPending(firestore, userId),
    isSuspended(firestore, userId),
  ]);
  return !results.includes(true);
}

async function requireActiveAccount(firestore, auth) {
  if (!auth || !(await isActiveAccount(firestore, auth.uid))) {
    throw createRefusal({
      code: 'unauthenticated',
      reason: 'unauthenticated',
      message: 'request.auth is missing or belongs to an inactive account',
    });
  }
}

/**
 * Returns a callable that requires sign-in, validates its data with `schema`
 * and resolves `handler({...dependencies, userId, claims, input, now})`.
 * `dependencies` must include `firestore`. Other properties are `onCall` options.
 */
export function createCallable({schema, handler, dependencies, ...options}) {
  return onCall(options, async ({auth, data}) => {
    await requireActiveAccount(dependencies.firestore, auth);
    return handler({
      ...dependencies,
      userId: auth.uid,
      claims: auth.token,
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
