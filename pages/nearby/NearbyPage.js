import {Page} from '../../components/layout/Page';
import {OfflineState} from '../../components/states/OfflineState';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';
import {NearbyIntroduction} from './NearbyIntroduction';
import {NearbyPeople} from './people/NearbyPeople';
import {PresenceGate} from './PresenceGate';

export function NearbyPage() {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Page title={translate('nearby.title')}>
        <OfflineState message={translate('nearby.offline')} />
      </Page>
    );
  }
  return (
    <PresenceGate>
      {(presence) =>
        presence ? (
          <NearbyPeople
            key={`${presence.cellLat},${presence.cellLng}`}
            presence={presence}
          />
        ) : (
          <NearbyIntroduction />
        )
      }
    </PresenceGate>
  );
}
