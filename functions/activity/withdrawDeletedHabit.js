import {
  getHabitActivityId,
  getMilestoneIdPrefix,
} from '../domain/activities.js';
import {isLiveRecord} from '../domain/records.js';
import {getActivityCollection} from './activityReferences.js';

/**
 * Withdraws the shared weeks and the milestones of a deleted habit. `after` is the
 * habit's data in the event, which can arrive after the habit was restored.
 */
export async function withdrawDeletedHabit({
  firestore,
  ownerId,
  habitId,
  after,
}) {
  if (isLiveRecord(after)) {
    return;
  }
  const habit = await firestore.doc(`users/${ownerId}/habits/${habitId}`).get();
  if (habit.exists && isLiveRecord(habit.data())) {
    return;
  }
  const {docs} = await getActivityCollection(firestore, ownerId)
    .where('kind', 'in', ['habit', 'milestone'])
    .select()
    .get();
  await Promise.all(
    docs
      .filter(
        ({id}) =>
          id === getHabitActivityId(habitId) ||
          id.startsWith(getMilestoneIdPrefix(habitId)),
      )
      .map(({ref}) => ref.delete()),
  );
}
