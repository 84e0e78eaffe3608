import {Notice} from '../../components/states/Notice';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';

/** Says why a form that needs the server cannot be saved: no connection, or `error`. */
export function SaveStatus({error}) {
  const isOnline = useIsOnline();
  return isOnline && error ? (
    <Notice tone="error" message={getRefusalMessage(error, 'feed')} />
  ) : (
    <OfflineBanner message={translate('feed.offlineForm')} />
  );
}
