import {useNavigation} from '@react-navigation/native';
import {MAX_MAP_NAME_LENGTH} from '@streamside/functions/domain/nearby';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {SearchField} from '../../../components/inputs/SearchField';
import {Page} from '../../../components/layout/Page';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {SPACING} from '../../../styles/metrics';
import {AreaFilter} from './AreaFilter';
import {GroupFilter} from './GroupFilter';
import {PeopleList} from './PeopleList';
import {PeopleMap} from './PeopleMap';
import {PinSheet} from './PinSheet';
import {useNearbySearch} from './useNearbySearch';

export function NearbyPeople({presence}) {
  const navigation = useNavigation();
  const hasMap = Boolean(useServices().RegionMap);
  const [showsMap, setShowsMap] = useState(hasMap);
  const search = useNearbySearch(presence);
  const pinSheet = usePopup();

  function openProfile({userId}) {
    pinSheet.close();
    navigation.navigate('Profile', {userId});
  }

  function openPin({people}) {
    if (people.length === 1) {
      openProfile(people[0]);
    } else {
      pinSheet.open(people);
    }
  }

  return (
    <Page
      title={translate('nearby.title')}
      subtitle={translate(`nearby.visibility.${presence.visibility}.status`)}
      actions={
        <>
          {hasMap && (
            <IconButton
              icon={showsMap ? 'format-list-bulleted' : 'map-outline'}
              label={translate(
                showsMap ? 'nearby.map.hide' : 'nearby.map.show',
              )}
              onPress={() => setShowsMap(!showsMap)}
            />
          )}
          <IconButton
            icon="cog-outline"
            label={translate('nearby.settings.title')}
            onPress={() => navigation.navigate('NearbySettings')}
          />
        </>
      }
      isScrollable={false}
      testID="nearby.page">
      <View style={styles.controls}>
        <SearchField
          label={translate('nearby.filters.church')}
          value={search.churchText}
          onChangeText={search.setChurchText}
          maxLength={MAX_MAP_NAME_LENGTH}
          testID="nearby.churchFilter"
        />
        <GroupFilter
          groups={search.groups}
          groupId={search.groupId}
          onChange={search.setGroupId}
        />
        {showsMap ? (
          <PeopleMap
            presence={presence}
            people={search.query.data?.people ?? []}
            region={search.region}
            onRegionChange={search.setRegion}
            onOpenPin={openPin}
          />
        ) : (
          <AreaFilter region={search.region} onChange={search.setRegion} />
        )}
      </View>
      <PeopleList
        search={search}
        presence={presence}
        onOpenPerson={openProfile}
      />
      {pinSheet.isOpen && (
        <PinSheet
          people={pinSheet.value}
          presence={presence}
          onOpenPerson={openProfile}
          onClose={pinSheet.close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
