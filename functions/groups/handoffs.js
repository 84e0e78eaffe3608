import {createRefusal} from '../callable/refusal.js';
import {isHandoffOpen} from '../domain/groups.js';
import {getHandoffCollection, queryPendingHandoffs} from './groupReferences.js';
import {notifyMembers} from './notifyMembers.js';
import {readGroup} from './readGroups.js';
import {requireRole, requireTargetRole} from './requireRole.js';

/** Resolves the ID of the open offer to `toId`, which it writes if the group has none. */
async function writeOffer({firestore, transaction, group, toId, now}) {
  if (group.parentId) {
    throw createRefusal({
      reason: 'subgroup-handoff',
      message: `group ${group.id} has the host of parentId ${group.parentId}`,
    });
  }
  const pending = await transaction.get(
    queryPendingHandoffs(firestore, group.id),
  );
  const openOffer = pending.docs.find((offer) =>
    isHandoffOpen(offer.data(), now),
  );
  if (openOffer?.get('toId') === toId) {
    return openOffer.id;
  }
  if (openOffer) {
    throw createRefusal({
      reason: 'handoff-pending',
      message: `group ${group.id} has the open handoff ${openOffer.id}`,
    });
  }
  for (const expiredOffer of pending.docs) {
    transaction.update(expiredOffer.ref, {status: 'cancelled'});
  }
  const reference = getHandoffCollection(firestore, group.id).doc();
  transaction.create(reference, {
    groupId: group.id,
    fromId: group.hostId,
    toId,
    status: 'pending',
    createdAt: now,
  });
  return reference.id;
}

export async function offerHandoff({
  firestore,
  userId,
  input: {groupId, memberId},
  now,
}) {
  const offer = await firestore.runTransaction(async (transaction) => {
    const context = {firestore, transaction, groupId, now};
    await requireRole({...context, userId, roles: ['host']});
    await requireTargetRole({...context, userId: memberId});
    const group = await readGroup(context);
    return {group, id: await writeOffer({...context, group, toId: memberId})};
  });
  await notifyMembers({
    firestore,
    group: offer.group,
    recipientIds: [memberId],
    actorId: userId,
    type: 'handoffOffered',
    eventId: offer.id,
    now,
  });
  return {handoffId: offer.id};
}

/**
 * Sets the `status` of an open handoff whose `partyField` is the caller, in one
 * transaction with `applyChanges(transaction, group)`. Resolves
 * `{group, handoff}`. Repeating it has no effect.
 */
export function settleHandoff(
  {firestore, userId, input: {groupId, handoffId}, now},
  {partyField, status, applyChanges},
) {
  return firestore.runTransaction(async (transaction) => {
    const context = {firestore, transaction, groupId};
    await requireRole({...context, userId});
    const group = await readGroup(context);
    const reference = getHandoffCollection(firestore, groupId).doc(handoffId);
    const handoff = (await transaction.get(reference)).data();
    if (handoff?.[partyField] !== userId) {
      throw createRefusal({
        code: 'permission-denied',
        reason: 'not-handoff-party',
        message: `${partyField} of handoff ${handoffId} is not ${userId}`,
      });
    }
    if (handoff.status === status) {
      return {group, handoff};
    }
    if (!isHandoffOpen(handoff, now)) {
      throw createRefusal({
        reason:
          handoff.status === 'pending' ? 'handoff-expired' : 'handoff-closed',
        message: `handoff ${handoffId} has status ${handoff.status} and createdAt ${handoff.createdAt}`,
      });
    }
    await applyChanges?.(transaction, group);
    transaction.update(reference, {status});
    return {group, handoff};
  });
}

/** Notifies the offering Host of the recipient's answer. */
export function notifyOfAnswer(
  {firestore, input, now},
  {group, handoff, type},
) {
  return notifyMembers({
    firestore,
    group,
    recipientIds: [handoff.fromId],
    actorId: handoff.toId,
    type,
    eventId: input.handoffId,
    now,
  });
}

export async function cancelHandoff(request) {
  await settleHandoff(request, {partyField: 'fromId', status: 'cancelled'});
}

export async function declineHandoff(request) {
  const result = await settleHandoff(request, {
    partyField: 'toId',
    status: 'declined',
  });
  await notifyOfAnswer(request, {...result, type: 'handoffDeclined'});
}
