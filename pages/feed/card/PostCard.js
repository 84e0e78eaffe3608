import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {getPostExcerpt} from '../../../logic/feed/excerpt';
import {translate} from '../../../logic/localization/translate';
import {SPACING, TOUCH_TARGET} from '../../../styles/metrics';
import {AttachmentList} from '../../media/AttachmentList';
import {UploadMarker} from '../../media/UploadMarker';
import {Byline} from '../Byline';
import {PostText} from '../PostText';
import {ResourceLinks} from './ResourceLinks';
import {ResponseBar} from './ResponseBar';

/** Renders a post or a resource, shortened unless `isExpanded`. The callbacks receive `post`. */
export const PostCard = memo(function PostCard({
  post,
  authorRole,
  isExpanded = false,
  onOpen,
  onOpenActions,
}) {
  const {kind, title, body, attachments} = post;
  const text = isExpanded ? body : getPostExcerpt(body);

  return (
    <Card testID={`post.${post.id}`}>
      <Byline
        content={post}
        authorRole={authorRole}
        actionsLabel={translate(`feed.${kind}.actions`)}
        onOpenActions={onOpenActions}
      />
      {kind === 'resource' && (
        <LinkedText variant="subheadline" role="heading" aria-level={3}>
          {title}
        </LinkedText>
      )}
      {text !== '' && <PostText text={text} />}
      {text !== body && (
        <AppPressable onPress={() => onOpen(post)} style={styles.readMore}>
          <AppText variant="label" color="primary">
            {translate('feed.readMore')}
          </AppText>
        </AppPressable>
      )}
      {kind === 'resource' && <ResourceLinks resource={post} />}
      {/* The key resets the viewer and players when the list recycles this card. */}
      <AttachmentList key={post.id} attachments={attachments} />
      <UploadMarker attachments={attachments} />
      {!post.isHidden && (
        <ResponseBar
          post={post}
          showsReactors={isExpanded}
          onComment={() => onOpen(post)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  readMore: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: -SPACING.md,
  },
});
