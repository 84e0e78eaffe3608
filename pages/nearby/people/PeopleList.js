import {getCellCenter} from '@streamside/functions/domain/mapGrid';
import {sortByDistance} from '@streamside/functions/domain/mapRegions';
import {StyleSheet, View} from 'react-native';

import {SectionedList} from '../../../components/lists/SectionedList';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {PeopleListState} from './PeopleListState';
import {PersonRow} from './PersonRow';

export function PeopleList({search, presence, onOpenPerson}) {
  const {people = [], isTruncated = false} = search.query.data ?? {};

  return (
    <SectionedList
      sections={[{items: sortByDistance(people, getCellCenter(presence))}]}
      getKey={({userId}) => userId}
      renderRow={(person) => (
        <PersonRow person={person} presence={presence} onOpen={onOpenPerson} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {isTruncated && (
            <Notice
              tone="info"
              message={translate('nearby.people.truncated')}
            />
          )}
          {people.length > 0 && (
            <AppText
              variant="overline"
              role="heading"
              aria-live="polite"
              style={styles.count}>
              {translate('nearby.people.count', {count: people.length})}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={<PeopleListState search={search} />}
      keyboardDismissMode="on-drag"
      testID="nearby.list"
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.sm},
  count: {paddingHorizontal: SPACING.xs},
});
