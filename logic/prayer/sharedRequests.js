/**
 * A shared request has the shape of a member's own, with its owner's `id`, plus
 * `prayingIds` and the `groupIds` through which it arrived (none from a friend).
 */
import {getCommitId} from '@streamside/functions/domain/prayerCommits';
import {
  isSharedRequest,
  listAudienceIds,
} from '@streamside/functions/domain/prayerRequests';

import {listRequestsByStatus} from './requestLists';

function convertCopy({groupId, ...copy}) {
  return {...copy, id: copy.requestId, groupIds: groupId ? [groupId] : []};
}

/** Returns one shared request for all `copies` of each, except those added by `excludedUserIds`, a Set. */
export function mergeCopies(copies, excludedUserIds) {
  const requestsByCommitId = new Map();
  const requests = copies
    .filter(({addedById}) => !excludedUserIds.has(addedById))
    .sort((first, second) => first.updatedAt - second.updatedAt)
    .map(convertCopy);
  for (const request of requests) {
    const {groupIds = [], prayingIds = []} =
      requestsByCommitId.get(getCommitId(request)) ?? {};
    requestsByCommitId.set(getCommitId(request), {
      ...request,
      groupIds: [...groupIds, ...request.groupIds],
      prayingIds: [...new Set([...prayingIds, ...request.prayingIds])],
    });
  }
  return [...requestsByCommitId.values()];
}

/** Returns the member's own `requests` that are shared with `groupId`, including those not yet copied there. */
export function listOwnGroupRequests({requests, summaries, copies, groupId}) {
  const removedRequestIds = summaries
    .filter(({removedGroupIds}) => removedGroupIds.includes(groupId))
    .map(({id}) => id);
  return requests
    .filter(
      (request) =>
        isSharedRequest(request) &&
        listAudienceIds(request, 'groups').includes(groupId) &&
        !removedRequestIds.includes(request.id),
    )
    .map((request) => {
      const copy = copies.find(
        ({addedById, requestId}) =>
          addedById === request.addedById && requestId === request.id,
      );
      return {
        ...request,
        groupIds: [groupId],
        prayingIds: copy?.prayingIds ?? [],
      };
    });
}

/** Returns the open `requests`, then the answered ones. */
export function sortSharedRequests(requests) {
  return [
    ...listRequestsByStatus(requests, 'open'),
    ...listRequestsByStatus(requests, 'answered'),
  ];
}

export function isActiveCommit(commit) {
  return Boolean(commit?.lastPrayedAt) && !commit.steppedBack;
}

/** Returns who is praying, `userId` first. The device's `commit` decides for `userId`, as it is ahead of the server. */
export function listPrayingIds({prayingIds, userId, commit, hiddenUserIds}) {
  const otherIds = prayingIds.filter(
    (id) => id !== userId && !hiddenUserIds.has(id),
  );
  const isPraying = isActiveCommit(commit) && commit.requestOwnerId !== userId;
  return isPraying ? [userId, ...otherIds] : otherIds;
}

/** Returns the requests of the Pray tab `tab`: `open`, `shared` or `answered`. */
export function listTabRequests({tab, ownRequests, sharedRequests, userId}) {
  if (tab === 'shared') {
    return sortSharedRequests(sharedRequests);
  }
  const prayedForRequests =
    tab === 'answered'
      ? sharedRequests.filter(({prayingIds}) => prayingIds.includes(userId))
      : [];
  return listRequestsByStatus([...ownRequests, ...prayedForRequests], tab);
}
