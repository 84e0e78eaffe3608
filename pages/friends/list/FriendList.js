import {StyleSheet, View} from 'react-native';

import {SectionedList} from '../../../components/lists/SectionedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {useAllConnections} from '../../../data/friends';
import {useSortedByName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {ConnectionRow} from './ConnectionRow';
import {OwnHandleCard} from './OwnHandleCard';

const SECTION_STATES = ['received', 'accepted', 'sent'];

export function FriendList({onFindPeople}) {
  const query = useAllConnections();
  const connections = useSortedByName(query.error ? [] : (query.data ?? []));
  const sections = SECTION_STATES.map((state) => ({
    title: translate(`friends.sections.${state}`),
    items: connections.filter((connection) => connection.state === state),
  }));

  return (
    <SectionedList
      sections={sections}
      getKey={({userId}) => userId}
      renderRow={(connection) => <ConnectionRow connection={connection} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {connections.length > 0 && (
            <OfflineBanner message={translate('friends.offlineBanner')} />
          )}
          <OwnHandleCard />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <LiveQueryGate
            query={query}
            offlineMessage={translate('friends.offline')}>
            <EmptyState
              icon="account-heart-outline"
              title={translate('friends.empty.title')}
              message={translate('friends.empty.message')}
              actionLabel={translate('friends.search.title')}
              actionIcon="magnify"
              onAction={onFindPeople}
              testID="friends.empty"
            />
          </LiveQueryGate>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  empty: {paddingTop: SPACING.md},
});
