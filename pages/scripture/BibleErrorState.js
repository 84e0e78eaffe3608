import {ErrorState} from '../../components/states/ErrorState';
import {OfflineState} from '../../components/states/OfflineState';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';

/** Replaces Bible text that failed to load, as an uncached book does in an offline browser. */
export function BibleErrorState({
  offlineMessage = translate('scripture.bookOffline'),
  onRetry,
}) {
  return useIsOnline() ? (
    <ErrorState onRetry={onRetry} />
  ) : (
    <OfflineState message={offlineMessage} onRetry={onRetry} />
  );
}
