import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {VirtualList} from '../../../components/lists/VirtualList';
import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {useFeedItems} from '../../../data/activities';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';
import {SPACING} from '../../../styles/metrics';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {FeedCard} from './FeedCard';
import {FeedItemMenu} from './FeedItemMenu';

export function FeedList({filter}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useFeedItems(filter);
  const menu = usePopup();
  const items = query.error ? [] : (query.data ?? []);
  const isHabitFilter = filter === 'habits';

  const offlineBanner = (
    <View style={styles.banner}>
      <OfflineBanner message={translate('activity.offlineBanner')} />
    </View>
  );
  const emptyState = (
    <LiveQueryGate query={query} offlineMessage={translate('activity.offline')}>
      <EmptyState
        icon={isHabitFilter ? 'calendar-heart' : 'hand-heart-outline'}
        title={translate(`activity.empty.${filter}.title`)}
        message={translate(`activity.empty.${filter}.message`)}
        actionLabel={translate(`activity.empty.${filter}.action`)}
        onAction={() =>
          navigation.navigate(isHabitFilter ? 'Habits' : 'ActivityEditor')
        }
        testID="activity.empty"
      />
    </LiveQueryGate>
  );

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={({item}) => (
          <FeedCard item={item} onMenuPress={menu.open} />
        )}
        onEndReached={query.loadMore}
        ListHeaderComponent={
          !isOnline && items.length > 0 ? offlineBanner : null
        }
        ListEmptyComponent={emptyState}
        testID="activity.list"
      />
      <FeedItemMenu menu={menu} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {paddingBottom: SPACING.md},
});
