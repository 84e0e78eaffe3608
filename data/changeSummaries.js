import {formatReference} from '../logic/scripture/osis';
import {useStoreQuery} from './sync/storeHooks';

/**
 * One entry per collection. `kind` is a key under `settings.sync.changes`,
 * whose text can use `name` and `date`.
 */
const SUMMARY_READERS = {
  users: () => ({kind: 'settings'}),
  habits: (habit) => ({
    kind: habit.deletedAt ? 'habitDeletion' : 'habit',
    name: habit.name,
  }),
  readingPlans: ({name}) => ({kind: 'readingPlan', name}),
  highlights: ({id}) => ({kind: 'highlight', name: formatReference(id)}),
  habitLogs: readHabitLogSummary,
  journalEntries: ({date}) => ({kind: 'journalEntry', date}),
  journalRevisions: () => ({kind: 'journalRevision'}),
  challengeEnrollments: ({title}) => ({kind: 'challenge', name: title}),
  readMarkers: () => ({kind: 'readMarker'}),
  reminders: ({title}) => ({
    kind: title ? 'reminder' : 'groupReminder',
    name: title,
  }),
  prayerRequests: ({title}) => ({kind: 'prayerRequest', name: title}),
  prayerCommits: () => ({kind: 'prayerCommit'}),
  snapshotResults: () => ({kind: 'snapshotResult'}),
};

async function readHabitLogSummary({habitId, date}, store) {
  const habit = await store.getRecord('habits', habitId);
  return {
    kind: habit?.name ? 'habitLog' : 'unnamedHabitLog',
    name: habit?.name,
    date,
  };
}

/** Queries `{kind, name, date}`, which identify a queued record to the member. */
export function useChangeSummary({collection, id}) {
  return useStoreQuery({
    collection,
    idPrefix: id,
    key: ['changeSummary'],
    async readData(store) {
      const record = await store.getRecord(collection, id);
      return SUMMARY_READERS[collection]?.(record, store) ?? {kind: 'other'};
    },
  });
}
