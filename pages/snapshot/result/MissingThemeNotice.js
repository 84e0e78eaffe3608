import {Notice} from '../../../components/states/Notice';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {useSession} from '../../../data/session/SessionContext';
import {useFirstPullStatus} from '../../../data/sync/syncHooks';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';

/** Explains why a result's Theme is not on this device. */
export function MissingThemeNotice() {
  const {sync} = useSession();
  const pullStatus = useFirstPullStatus('themes');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <OfflineBanner message={translate('snapshot.result.themeOffline')} />
    );
  }
  if (pullStatus === 'failed') {
    return (
      <Notice
        icon="weather-cloudy-alert"
        message={translate('snapshot.result.themeFailed')}
        actionLabel={translate('common.tryAgain')}
        onAction={sync.retryNow}
      />
    );
  }
  return (
    <Notice
      tone="info"
      message={translate(
        pullStatus === 'loading'
          ? 'snapshot.result.themeLoading'
          : 'snapshot.result.themeUnpublished',
      )}
    />
  );
}
