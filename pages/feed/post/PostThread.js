import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {usePopup} from '../../../components/popups/usePopup';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useHiddenUserIds} from '../../../data/blocks';
import {useComments} from '../../../data/feed/comments';
import {useModeratorRoles} from '../../../data/feed/posts';
import {listVisibleContent} from '../../../logic/feed/visibility';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {PostCard} from '../card/PostCard';
import {CommentActions} from './CommentActions';
import {CommentCard} from './CommentCard';
import {CommentComposer} from './CommentComposer';

/** Renders the page of `post`, with its comments and the field that adds one. */
export function PostThread({group, post, onOpenActions}) {
  const commentsQuery = useComments(post);
  const rolesByUserId = useModeratorRoles(group.id);
  const hiddenUserIds = useHiddenUserIds();
  const menu = usePopup();
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [sentCommentId, setSentCommentId] = useState(null);
  const comments = listVisibleContent(commentsQuery.data ?? [], {
    role: group.role,
    hiddenUserIds,
  });
  const listedSentId = comments.find(({id}) => id === sentCommentId)?.id;

  useEffect(() => {
    if (listedSentId) {
      listRef.current.scrollToEnd();
    }
  }, [listedSentId]);

  return (
    <Page
      title={translate(`feed.${post.kind}.title`)}
      subtitle={group.name}
      isScrollable={false}
      footer={
        !post.isHidden && (
          <CommentComposer
            post={post}
            inputRef={inputRef}
            onSent={setSentCommentId}
          />
        )
      }
      testID="post.page">
      <VirtualList
        ref={listRef}
        data={commentsQuery.error ? [] : comments}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <CommentCard
            comment={item}
            authorRole={rolesByUserId?.[item.authorId]}
            onOpenActions={menu.open}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {post.isHidden && (
              <Notice
                tone="info"
                icon="eye-off-outline"
                message={translate('feed.moderationOnly')}
              />
            )}
            <PostCard
              post={post}
              authorRole={rolesByUserId?.[post.authorId]}
              isExpanded
              onOpen={() => inputRef.current.focus()}
              onOpenActions={onOpenActions}
            />
            <SectionHeader title={translate('feed.comment.section')} />
            {commentsQuery.hasMore && (
              <Button
                variant="tonal"
                isCompact
                label={translate('feed.showEarlier')}
                onPress={commentsQuery.loadMore}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <LiveQueryGate query={commentsQuery}>
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              align="center"
              style={styles.empty}>
              {translate('feed.comment.empty')}
            </AppText>
          </LiveQueryGate>
        }
      />
      <CommentActions group={group} post={post} menu={menu} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
  empty: {padding: SPACING.xl},
});
