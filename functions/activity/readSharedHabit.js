import {FieldPath} from 'firebase-admin/firestore';
import {z} from 'zod';

import {addDays, getUserDate} from '../calendar/localDates.js';
import {SHARED_HABIT_DAY_COUNT} from '../domain/activities.js';
import {isLiveRecord} from '../domain/records.js';
import {
  createUnavailableActivityRefusal,
  requireVisibleActivity,
} from './requireVisibleActivity.js';

function createHistorySchema(valueSchema) {
  return z
    .record(z.string(), valueSchema)
    .refine((history) => Object.keys(history).length > 0);
}

// Rules cannot check the values of a map, and the reader's device computes with these.
const historiesSchema = z.object({
  scheduleHistory: createHistorySchema(z.array(z.int())),
  targetHistory: createHistorySchema(z.int()),
});

/** Returns the entries of `history`, a map by effective date, that apply from `firstDate` on. */
function trimHistory(history = {}, firstDate) {
  return Object.fromEntries(
    Object.keys(history)
      .sort()
      .map((date) => [date < firstDate ? firstDate : date, history[date]]),
  );
}

/**
 * Resolves `{habit, counts, firstDate, today}` for the owner's last
 * `SHARED_HABIT_DAY_COUNT` days, and nothing about earlier ones. It reads the
 * owner's records on each call, so no copy of them exists.
 */
export function readSharedHabit({
  firestore,
  userId,
  input: {ownerId, activityId},
  now,
}) {
  return firestore.runTransaction(
    async (transaction) => {
      const {habitId} = await requireVisibleActivity({
        firestore,
        transaction,
        userId,
        ownerId,
        activityId,
      });
      const [owner, habitSnapshot] = await transaction.getAll(
        firestore.doc(`users/${ownerId}`),
        firestore.doc(`users/${ownerId}/habits/${habitId}`),
      );
      const habit = habitSnapshot.data();
      if (!historiesSchema.safeParse(habit).success || !isLiveRecord(habit)) {
        throw createUnavailableActivityRefusal({ownerId, activityId});
      }
      const today = getUserDate(owner.data(), now);
      const firstDate = addDays(today, 1 - SHARED_HABIT_DAY_COUNT);
      const {docs} = await transaction.get(
        firestore
          .collection(`users/${ownerId}/habitLogs`)
          .orderBy(FieldPath.documentId())
          .startAt(`${habitId}_${firstDate}`)
          .endAt(`${habitId}_${today}`),
      );
      const logs = docs.map((snapshot) => snapshot.data()).filter(isLiveRecord);
      return {
        habit: {
          name: habit.name,
          discipline: habit.discipline,
          startDate: habit.startDate < firstDate ? firstDate : habit.startDate,
          scheduleHistory: trimHistory(habit.scheduleHistory, firstDate),
          targetHistory: trimHistory(habit.targetHistory, firstDate),
          pauseHistory: trimHistory(habit.pauseHistory, firstDate),
        },
        counts: Object.fromEntries(logs.map(({date, count}) => [date, count])),
        firstDate,
        today,
      };
    },
    {readOnly: true},
  );
}
