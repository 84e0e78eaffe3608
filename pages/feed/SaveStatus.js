import {OfflineBanner} from '../../components/states/OfflineBanner';
import {RefusalNotice} from '../../components/states/RefusalNotice';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';

/** Says why a form that needs the server cannot be saved: no connection, or `error`. */
export function SaveStatus({error}) {
  const isOnline = useIsOnline();
  return isOnline && error ? (
    <RefusalNotice error={error} feature="feed" />
  ) : (
    <OfflineBanner message={translate('feed.offlineForm')} />
  );
}
