import {listAttachments} from '@streamside/functions/domain/media';

import {getMonthStart} from '../calendar/dates';

const SCOPE_FILTERS = {
  all: () => true,
  bookmarks: ({bookmarked}) => bookmarked,
  range: ({date}, {startDate, endDate}) => startDate <= date && date <= endDate,
  chosen: ({id}, {chosenIds}) => chosenIds.includes(id),
};

/** `entries` are newest first. The date range starts as the month of the newest. */
export function createDefaultOptions(entries, entryId) {
  return {
    format: 'pdf',
    scope: entryId ? 'chosen' : 'all',
    chosenIds: entryId ? [entryId] : [],
    startDate: getMonthStart(entries[0].date),
    endDate: entries[0].date,
  };
}

export function selectEntries(entries, options) {
  return entries.filter((entry) =>
    SCOPE_FILTERS[options.scope](entry, options),
  );
}

export function listPhotoAttachments(entries) {
  return entries
    .flatMap(({attachments}) => listAttachments(attachments))
    .filter(({kind}) => kind === 'image');
}

export function isRangeReversed({scope, startDate, endDate}) {
  return scope === 'range' && startDate > endDate;
}

/** Returns the translation key of the reason why `selectedEntries` cannot be exported, or null. */
export function findSelectionError(selectedEntries, options) {
  if (isRangeReversed(options)) {
    return 'journalExport.errors.reversedRange';
  }
  return selectedEntries.length === 0
    ? `journalExport.errors.empty.${options.scope}`
    : null;
}
