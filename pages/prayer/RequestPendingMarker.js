import {PendingMarker} from '../../components/states/PendingMarker';
import {useIsCommitAwaitingRetry} from '../../data/prayerCommits';
import {useIsAwaitingRetry} from '../../data/sync/syncHooks';

/** Renders the pending marker while a change to `request` or its commit awaits a retry. */
export function RequestPendingMarker({request}) {
  const isRequestPending = useIsAwaitingRetry('prayerRequests', request.id);
  const isCommitPending = useIsCommitAwaitingRetry(request);

  return isRequestPending || isCommitPending ? <PendingMarker /> : null;
}
