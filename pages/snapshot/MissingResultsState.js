import {ErrorState} from '../../components/states/ErrorState';
import {OfflineState} from '../../components/states/OfflineState';
import {Skeleton} from '../../components/states/Skeleton';
import {useSession} from '../../data/session/SessionContext';
import {useFirstPullStatus} from '../../data/sync/syncHooks';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';
import {RADIUS} from '../../styles/metrics';

/** Renders the state of the first pull of results, and `children` once it is complete. */
export function MissingResultsState({children}) {
  const {sync} = useSession();
  const pullStatus = useFirstPullStatus('snapshotResults');
  const isOnline = useIsOnline();

  if (pullStatus === 'complete') {
    return children;
  }
  if (!isOnline) {
    return <OfflineState message={translate('snapshot.history.offline')} />;
  }
  if (pullStatus === 'failed') {
    return <ErrorState onRetry={sync.retryNow} />;
  }
  return (
    <>
      <Skeleton height={320} radius={RADIUS.card} />
      <Skeleton rowCount={2} />
    </>
  );
}
