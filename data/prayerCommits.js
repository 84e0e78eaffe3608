import {getCommitId} from '@streamside/functions/domain/prayerCommits';

import {useServices} from '../services/ServicesContext';
import {useSession} from './session/SessionContext';
import {useRecord, useRecords, useStoreMutation} from './sync/storeHooks';
import {useIsAwaitingRetry} from './sync/syncHooks';

const COLLECTION = 'prayerCommits';

/** Records that `userId` prayed for `request` at `now`. The request is not written. */
function recordPrayer(store, {request, userId, now}) {
  return store.saveRecord(COLLECTION, getCommitId(request), {
    requestOwnerId: request.addedById,
    requestId: request.id,
    userId,
    lastPrayedAt: now,
    steppedBack: false,
  });
}

export function usePrayerCommits() {
  return useRecords(COLLECTION);
}

/** Queries the member's commit to `request`; `data` is null before the first prayer. */
export function usePrayerCommit(request) {
  return useRecord(COLLECTION, getCommitId(request));
}

export function useIsCommitAwaitingRetry(request) {
  return useIsAwaitingRetry(COLLECTION, getCommitId(request));
}

/** Returns a mutation whose variable is the request that the member prayed for. */
export function useRecordPrayer() {
  const {clock} = useServices();
  const {userId} = useSession();
  return useStoreMutation((store, request) =>
    recordPrayer(store, {request, userId, now: clock.getNow()}),
  );
}

/** Returns a mutation whose variable is the shared request that the member stops praying for. */
export function useStepBack() {
  return useStoreMutation((store, request) =>
    store.saveRecord(COLLECTION, getCommitId(request), {steppedBack: true}),
  );
}
