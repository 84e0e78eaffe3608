import {ErrorState} from '../../components/states/ErrorState';
import {OfflineState} from '../../components/states/OfflineState';
import {Skeleton} from '../../components/states/Skeleton';
import {useIsOnline} from '../../services/useIsOnline';

/** Renders `children` once `query`, from `useLiveQuery`, has data; otherwise its loading, offline or error state. */
export function LiveQueryGate({
  query,
  offlineMessage,
  skeleton = <Skeleton />,
  children,
}) {
  const isOnline = useIsOnline();

  if (query.error) {
    return <ErrorState onRetry={query.retry} />;
  }
  if (query.data !== undefined) {
    return children;
  }
  return isOnline ? skeleton : <OfflineState message={offlineMessage} />;
}
