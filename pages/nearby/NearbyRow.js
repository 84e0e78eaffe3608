import {LinkRow} from '../../components/lists/LinkRow';
import {useMapPresence} from '../../data/nearby';
import {translate} from '../../logic/localization/translate';

export function NearbyRow() {
  const {data: presence} = useMapPresence();
  const visibility = presence?.visibility ?? 'off';

  return (
    <LinkRow
      routeName="Nearby"
      icon="map-marker-radius-outline"
      title={translate('nearby.title')}
      value={
        presence === undefined
          ? undefined
          : translate(`nearby.visibility.${visibility}.title`)
      }
      testID="more.nearby"
    />
  );
}
