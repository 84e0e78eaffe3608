import {useNavigation} from '@react-navigation/native';

import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {CoverCard} from '../../components/media/CoverCard';
import {IconTile} from '../../components/media/IconTile';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';

const TOPICS = [
  {name: 'area', icon: 'map-marker-radius-outline', color: 'prayer'},
  {name: 'audience', icon: 'eye-outline', color: 'bible'},
  {name: 'tracking', icon: 'shield-check-outline', color: 'fasting'},
];

export function NearbyIntroduction() {
  const navigation = useNavigation();
  const {RegionMap} = useServices();

  return (
    <Page
      title={translate('nearby.title')}
      footer={
        <Button
          label={translate('nearby.introduction.action')}
          onPress={() => navigation.navigate('NearbySettings')}
          testID="nearbyIntroduction.setUpButton"
        />
      }
      testID="nearbyIntroduction.page">
      <CoverCard
        overline={translate('nearby.introduction.status')}
        title={translate('nearby.introduction.title')}
      />
      <ListCard>
        {TOPICS.map(({name, icon, color}) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} color={color} />}
            title={translate(`nearby.introduction.${name}.title`)}
            subtitle={translate(`nearby.introduction.${name}.message`)}
          />
        ))}
      </ListCard>
      {RegionMap && (
        <AppText variant="caption" align="center">
          {translate('nearby.introduction.mapProvider')}
        </AppText>
      )}
    </Page>
  );
}
