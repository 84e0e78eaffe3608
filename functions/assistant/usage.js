import {FieldValue} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {retryOnConflict} from '../callable/retryOnConflict.js';
import {computeAllowance} from './allowance.js';
import {getReplyReference} from './messages.js';

/** Exceeds the function's timeout, so only a crashed request's reservation expires. */
export const RESERVATION_DURATION_MS = 90_000;

export function getUsageReference({firestore, userId}) {
  return firestore.doc(`users/${userId}/assistantUsage/current`);
}

function addReservation({user, usage, requestId, now}) {
  const {date, used, limit, resetsAt} = computeAllowance({user, usage, now});
  const reservations = Object.entries(usage?.reservations ?? {}).filter(
    ([, expiresAt]) => expiresAt > now,
  );
  if (reservations.some(([id]) => id === requestId)) {
    throw createRefusal({
      reason: 'in-progress',
      message: `requestId ${requestId} is already reserved`,
    });
  }
  if (used + reservations.length >= limit) {
    throw createRefusal({
      code: 'resource-exhausted',
      reason: 'limit-reached',
      message: `limit ${limit} is used or reserved for date ${date}`,
      limit,
      resetsAt,
    });
  }
  reservations.push([requestId, now + RESERVATION_DURATION_MS]);
  return {date, used, reservations: Object.fromEntries(reservations)};
}

/**
 * Reserves one use for `requestId`, and resolves true. Resolves false if it
 * already has a reply. A transaction would time out under simultaneous requests.
 */
export function reserveRequest({firestore, userId, user, requestId, now}) {
  const reference = getUsageReference({firestore, userId});
  return retryOnConflict(async () => {
    const [snapshot, replySnapshot] = await firestore.getAll(
      reference,
      getReplyReference({firestore, userId, requestId}),
    );
    if (replySnapshot.exists) {
      return false;
    }
    const usage = addReservation({
      user,
      usage: snapshot.data(),
      requestId,
      now,
    });
    if (snapshot.exists) {
      await reference.update(usage, {lastUpdateTime: snapshot.updateTime});
    } else {
      await reference.create(usage);
    }
    return true;
  });
}

/** Adds to `batch` the write that turns the reservation of `requestId` into a use. */
export function writeCharge(batch, {requestId, ...account}) {
  batch.update(getUsageReference(account), {
    used: FieldValue.increment(1),
    [`reservations.${requestId}`]: FieldValue.delete(),
  });
}

export async function releaseReservation({requestId, ...account}) {
  await getUsageReference(account).update({
    [`reservations.${requestId}`]: FieldValue.delete(),
  });
}
