/** A highlight's ID is its OSIS verse, so it applies to every translation. */
import {groupHighlights} from '../logic/scripture/highlights';
import {useServices} from '../services/ServicesContext';
import {useRecords, useStoreMutation} from './sync/storeHooks';

function indexColorsByVerse(highlights) {
  return Object.fromEntries(
    highlights.map(({id, color}) => [id.split('.')[2], color]),
  );
}

function saveHighlights(store, {verseIds, color, now}) {
  const fields = {color, highlightedAt: now, deletedAt: null};
  return Promise.all(
    verseIds.map((id) => store.saveRecord('highlights', id, fields)),
  );
}

/** Queries a map from verse number to highlight color. */
export function useChapterHighlights({bookId, chapter}) {
  return useRecords('highlights', {
    idPrefix: `${bookId}.${chapter}.`,
    select: indexColorsByVerse,
  });
}

export function useHighlightedPassages() {
  return useRecords('highlights', {select: groupHighlights});
}

/** Returns a mutation whose variables are `{verseIds, color}`. */
export function useSaveHighlights() {
  const {clock} = useServices();
  return useStoreMutation((store, variables) =>
    saveHighlights(store, {...variables, now: clock.getNow()}),
  );
}

/** Returns a mutation whose variable is an array of verse IDs. */
export function useDeleteHighlights() {
  return useStoreMutation((store, verseIds) =>
    Promise.all(verseIds.map((id) => store.deleteRecord('highlights', id))),
  );
}

/** Returns a mutation whose variable is an array of verse IDs. */
export function useRestoreHighlights() {
  return useStoreMutation((store, verseIds) =>
    Promise.all(verseIds.map((id) => store.restoreRecord('highlights', id))),
  );
}
