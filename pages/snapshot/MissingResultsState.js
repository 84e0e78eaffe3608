import {Skeleton} from '../../components/states/Skeleton';
import {translate} from '../../logic/localization/translate';
import {RADIUS} from '../../styles/metrics';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Renders the state of the first pull of results, and `children` once it is complete. */
export function MissingResultsState({children}) {
  return (
    <FirstPullGate
      collection="snapshotResults"
      offlineMessage={translate('snapshot.history.offline')}
      skeleton={
        <>
          <Skeleton height={320} radius={RADIUS.card} />
          <Skeleton rowCount={2} />
        </>
      }>
      {children}
    </FirstPullGate>
  );
}
