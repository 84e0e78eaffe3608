import {ErrorState} from '../../components/states/ErrorState';
import {OfflineState} from '../../components/states/OfflineState';
import {Skeleton} from '../../components/states/Skeleton';
import {useSession} from '../../data/session/SessionContext';
import {useFirstPullStatus} from '../../data/sync/syncHooks';
import {useIsOnline} from '../../services/useIsOnline';

/**
 * Wraps an empty or unavailable state, which is true only after the first pull
 * of `collection`. Until then it renders the loading, offline or error state.
 */
export function FirstPullGate({
  collection,
  groupId,
  offlineMessage,
  errorMessage,
  skeleton = <Skeleton />,
  children,
}) {
  const {sync} = useSession();
  const status = useFirstPullStatus(collection, groupId);
  const isOnline = useIsOnline();

  if (status === 'complete') {
    return children;
  }
  if (!isOnline) {
    return <OfflineState message={offlineMessage} />;
  }
  return status === 'failed' ? (
    <ErrorState message={errorMessage} onRetry={sync.retryNow} />
  ) : (
    skeleton
  );
}
