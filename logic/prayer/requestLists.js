import {normalizeSearchText} from '@streamside/functions/domain/searchText';
import {listUpdates} from './requestUpdates';

// Records are immutable, so each is normalized once and not on every keystroke.
const searchTextsByRequest = new WeakMap();

function getSearchText(request) {
  if (!searchTextsByRequest.has(request)) {
    const texts = [
      request.title,
      request.details,
      request.requestedForName,
      request.answerNote,
      ...listUpdates(request).map(({text}) => text),
    ];
    searchTextsByRequest.set(request, normalizeSearchText(texts.join(' ')));
  }
  return searchTextsByRequest.get(request);
}

/** Returns the `requests` that have `status`, latest `answeredAt` or `createdAt` first. */
export function listRequestsByStatus(requests, status) {
  const timeField = status === 'answered' ? 'answeredAt' : 'createdAt';
  return requests
    .filter((request) => request.status === status)
    .sort((first, second) => second[timeField] - first[timeField]);
}

/** Returns the `requests` whose texts contain every word of `query`. */
export function searchRequests(requests, query) {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  return requests.filter((request) =>
    words.every((word) => getSearchText(request).includes(word)),
  );
}
