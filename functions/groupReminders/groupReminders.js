import {FieldValue} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {createTombstone} from '../documents/syncedFields.js';
import {HOUR_MS} from '../domain/durations.js';
import {MODERATOR_ROLES} from '../domain/groups.js';
import {MAX_GROUP_REMINDER_COUNT} from '../domain/reminders.js';
import {
  getGroupReference,
  getMembershipCollection,
} from '../groups/groupReferences.js';
import {requireRole} from '../groups/requireRole.js';
import {clearNotificationsOfSource} from '../notifications/clearNotifications.js';
import {createNotification} from '../notifications/createNotification.js';

/** The westernmost time zone is UTC-12. */
const MAX_ZONE_LAG_MS = 12 * HOUR_MS;

function getReminderReference(firestore, {groupId, reminderId}) {
  return firestore.doc(`groups/${groupId}/reminders/${reminderId}`);
}

async function requireReminderCapacity({transaction, collection, now}) {
  const earliestLocalTime = new Date(now - MAX_ZONE_LAG_MS).toISOString();
  // A tombstone has no dueAt, so the ordering excludes it.
  const {docs} = await transaction.get(collection.orderBy('dueAt'));
  const activeCount = docs.filter(
    (reminder) =>
      reminder.get('repeat') !== 'once' ||
      reminder.get('dueAt') > earliestLocalTime,
  ).length;
  if (activeCount >= MAX_GROUP_REMINDER_COUNT) {
    throw createRefusal({
      reason: 'reminder-limit',
      message: `${collection.path} has ${activeCount} active reminders`,
      limit: MAX_GROUP_REMINDER_COUNT,
    });
  }
}

async function announceSchedule({firestore, userId, input, now}) {
  const {groupId, title} = input;
  const sourceId = getReminderReference(firestore, input).path;
  const group = await getGroupReference(firestore, groupId).get();
  const memberships = await getMembershipCollection(firestore, groupId).get();
  await clearNotificationsOfSource({firestore, sourceId, now});
  await createNotification({
    firestore,
    recipientIds: memberships.docs.map(({id}) => id),
    actorId: userId,
    feature: 'feed',
    type: 'reminder',
    sourceId,
    path: `groups/${groupId}/reminders`,
    values: {groupName: group.get('name')},
    preview: title,
    now,
  });
}

/** Creates or replaces a reminder, whose author is its last editor. A new schedule gets a new `scheduledAt`, and is announced to the members. */
export async function saveGroupReminder({firestore, userId, input, now}) {
  const {groupId, title, priority, date, time, timeZone, repeat, days} = input;
  const reference = getReminderReference(firestore, input);
  const schedule = {dueAt: `${date}T${time}`, timeZone, repeat, days};

  const isRescheduled = await firestore.runTransaction(async (transaction) => {
    await requireRole({
      firestore,
      transaction,
      groupId,
      userId,
      roles: MODERATOR_ROLES,
    });
    const stored = await transaction.get(reference);
    if (stored.get('clearedAt')) {
      throw createRefusal({
        code: 'not-found',
        reason: 'reminder-not-found',
        message: `${reference.path} was removed`,
      });
    }
    if (!stored.exists) {
      await requireReminderCapacity({
        transaction,
        collection: reference.parent,
        now,
      });
    }
    const hasNewSchedule = Object.entries(schedule).some(
      ([field, value]) => String(stored.get(field)) !== String(value),
    );
    transaction.set(reference, {
      authorId: userId,
      title,
      priority,
      ...schedule,
      scheduledAt: hasNewSchedule ? now : stored.get('scheduledAt'),
      updatedAt: FieldValue.serverTimestamp(),
    });
    return hasNewSchedule;
  });
  if (isRescheduled) {
    await announceSchedule({firestore, userId, input, now});
  }
}

export async function removeGroupReminder({firestore, userId, input, now}) {
  await requireRole({
    firestore,
    groupId: input.groupId,
    userId,
    roles: MODERATOR_ROLES,
  });
  const reference = getReminderReference(firestore, input);
  await reference.set(createTombstone(now));
  await clearNotificationsOfSource({firestore, sourceId: reference.path, now});
}
