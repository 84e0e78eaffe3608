import {useRecords, useStoreMutation} from './sync/storeHooks';

function sortNewestFirst(results) {
  return [...results].sort((first, second) => second.takenAt - first.takenAt);
}

/** Queries the member's results, newest first. */
export function useSnapshotResults() {
  return useRecords('snapshotResults', {select: sortNewestFirst});
}

/** Returns a mutation whose variable is the result's new `themeId`. */
export function useSelectTheme(resultId) {
  return useStoreMutation((store, themeId) =>
    store.saveRecord('snapshotResults', resultId, {themeId}),
  );
}
