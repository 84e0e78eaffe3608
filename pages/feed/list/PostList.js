import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {VirtualList} from '../../../components/lists/VirtualList';
import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useHiddenUserIds} from '../../../data/blocks';
import {useModeratorRoles, usePosts} from '../../../data/feed/posts';
import {listFeedItems} from '../../../logic/feed/feedItems';
import {listVisibleContent} from '../../../logic/feed/visibility';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {AnswerCard} from '../card/AnswerCard';
import {PostCard} from '../card/PostCard';
import {HiddenContentNotice} from '../HiddenContentNotice';
import {PostActions} from '../PostActions';

const EMPTY_ICONS = {post: 'message-text-outline', resource: 'folder-outline'};

/** Renders `header`, then the posts of `kind` in `group`, an item of `useMyGroups`, with `answeredRequests` among them. */
export function PostList({group, kind, answeredRequests = [], header}) {
  const navigation = useNavigation();
  const postsQuery = usePosts({groupId: group.id, kind});
  const rolesByUserId = useModeratorRoles(group.id);
  const hiddenUserIds = useHiddenUserIds();
  const menu = usePopup();
  const {data, error, hasMore, loadMore} = postsQuery;
  const items =
    data && !error
      ? listFeedItems({
          posts: listVisibleContent(data, {role: group.role, hiddenUserIds}),
          answeredRequests,
          hasMorePosts: hasMore,
        })
      : [];
  const openPost = useCallback(
    ({groupId, id}) => navigation.navigate('Post', {groupId, postId: id}),
    [navigation],
  );

  function renderItem({item: {type, time, post, request}}) {
    if (type === 'answer') {
      return (
        <AnswerCard
          request={request}
          answeredAt={time}
          groupId={group.id}
          authorRole={rolesByUserId?.[request.addedById]}
        />
      );
    }
    return post.isHidden ? (
      <HiddenContentNotice
        message={translate(`feed.${kind}.hidden`)}
        onReview={() => openPost(post)}
      />
    ) : (
      <PostCard
        post={post}
        authorRole={rolesByUserId?.[post.authorId]}
        onOpen={openPost}
        onOpenActions={menu.open}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        renderItem={renderItem}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        hasFloatingButton
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SectionHeader title={translate(`feed.${kind}.section`)} />
          </View>
        }
        ListEmptyComponent={
          hasMore ? null : (
            <LiveQueryGate
              query={postsQuery}
              offlineMessage={translate(`feed.${kind}.offline`)}>
              <EmptyState
                icon={EMPTY_ICONS[kind]}
                title={translate(`feed.${kind}.emptyTitle`)}
                message={translate(`feed.${kind}.emptyMessage`)}
              />
            </LiveQueryGate>
          )
        }
        // A page of hidden posts leaves nothing to scroll, so onEndReached is not enough.
        ListFooterComponent={
          hasMore ? (
            <Button
              variant="text"
              label={translate('feed.showEarlier')}
              onPress={loadMore}
            />
          ) : null
        }
        testID={`feed.${kind}.list`}
      />
      <PostActions group={group} menu={menu} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
});
