import {isModerator} from '@streamside/functions/domain/groups';
import {getCommitId} from '@streamside/functions/domain/prayerCommits';
import {keepPreviousData} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  listOwnGroupRequests,
  listPrayingIds,
  mergeCopies,
  sortSharedRequests,
} from '../logic/prayer/sharedRequests';
import {useHiddenUserIds} from './blocks';
import {usePrayerCommit} from './prayerCommits';
import {usePrayerRequests} from './prayerRequests';
import {useSession} from './session/SessionContext';
import {getGroupIdPrefix} from './sync/recordId';
import {useRecord, useRecords, useStoreQuery} from './sync/storeHooks';

/** Returns the requests that others share with the member, or undefined while they load. */
export function useSharedRequests() {
  const {userId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const {data: groupCopies} = useRecords('groupPrayers');
  const {data: friendCopies} = useRecords('sharedPrayers');
  return useMemo(
    () =>
      groupCopies &&
      friendCopies &&
      mergeCopies(
        [...groupCopies, ...friendCopies],
        new Set([userId, ...hiddenUserIds]),
      ),
    [groupCopies, friendCopies, userId, hiddenUserIds],
  );
}

/**
 * Returns the requests of `group`, an item of `useMyGroups`, or undefined while
 * they load. A block hides none from a moderator, who must be able to remove them.
 */
export function useGroupRequests({id: groupId, role}) {
  const {userId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const {data: copies} = useRecords('groupPrayers', {
    idPrefix: getGroupIdPrefix(groupId),
  });
  const {data: requests} = usePrayerRequests();
  const {data: summaries} = useRecords('prayerSummaries');
  return useMemo(() => {
    if (!copies || !requests || !summaries) {
      return undefined;
    }
    const excludedUserIds = new Set(isModerator(role) ? [] : hiddenUserIds).add(
      userId,
    );
    return sortSharedRequests([
      ...mergeCopies(copies, excludedUserIds),
      ...listOwnGroupRequests({requests, summaries, copies, groupId}),
    ]);
  }, [copies, requests, summaries, groupId, role, userId, hiddenUserIds]);
}

/** Returns the answered requests of a group, the member's own included, without those of hidden people. */
export function useGroupAnswers(groupId) {
  const hiddenUserIds = useHiddenUserIds();
  const {data: copies} = useRecords('groupPrayers', {
    idPrefix: getGroupIdPrefix(groupId),
  });
  return useMemo(
    () =>
      mergeCopies(copies ?? [], hiddenUserIds).filter(
        ({status}) => status === 'answered',
      ),
    [copies, hiddenUserIds],
  );
}

/** Returns the open requests, own and shared, that the member has not stepped back from; undefined while they load. */
export function useGuidedCandidates() {
  const {data: ownRequests} = usePrayerRequests();
  const sharedRequests = useSharedRequests();
  const commitIds = useMemo(
    () => sharedRequests?.map(getCommitId),
    [sharedRequests],
  );
  const {data: steppedBackIds} = useStoreQuery({
    collection: 'prayerCommits',
    key: ['steppedBack', commitIds],
    readData: async (store) =>
      (await store.getRecords('prayerCommits', commitIds))
        .filter((commit) => commit?.steppedBack)
        .map(({id}) => id),
    enabled: Boolean(commitIds),
    placeholderData: keepPreviousData,
  });
  return useMemo(
    () =>
      ownRequests &&
      steppedBackIds &&
      [...ownRequests, ...sharedRequests].filter(
        (request) =>
          request.status === 'open' &&
          !steppedBackIds.includes(getCommitId(request)),
      ),
    [ownRequests, sharedRequests, steppedBackIds],
  );
}

/** Returns `{prayingIds, removedGroupIds}` across all audiences of one of the member's own requests. */
export function usePrayerSummary(requestId) {
  const {data: summary} = useRecord('prayerSummaries', requestId);
  return summary ?? {prayingIds: [], removedGroupIds: []};
}

/** Returns the IDs of those praying for a shared `request`, the member's first. */
export function usePrayingIds(request) {
  const {userId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const {data: commit} = usePrayerCommit(request);
  return listPrayingIds({
    prayingIds: request.prayingIds,
    userId,
    commit,
    hiddenUserIds,
  });
}
