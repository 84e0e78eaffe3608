import {Page} from '../../components/layout/Page';
import {useMapPresence} from '../../data/nearby';
import {translate} from '../../logic/localization/translate';
import {LiveQueryGate} from '../sync/LiveQueryGate';

/** Wraps a whole page. Renders `children(presence)` once it is known; it is null while Nearby is off. */
export function PresenceGate({children}) {
  const presenceQuery = useMapPresence();

  if (presenceQuery.data !== undefined && !presenceQuery.error) {
    return children(presenceQuery.data);
  }
  return (
    <Page title={translate('nearby.title')}>
      <LiveQueryGate
        query={presenceQuery}
        offlineMessage={translate('nearby.offline')}
      />
    </Page>
  );
}
