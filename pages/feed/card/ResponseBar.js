import {StyleSheet} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {useResponses} from '../useResponses';
import {CountButton} from './CountButton';
import {ReactorAvatars} from './ReactorAvatars';

export function ResponseBar({post, showsReactors, onComment}) {
  const {reactorIds, commentCount, hasReacted, toggleReaction} =
    useResponses(post);
  const count = reactorIds.length;

  return (
    <Row gap={SPACING.xs} isWrapping style={styles.bar}>
      <CountButton
        icon={hasReacted ? 'heart' : 'heart-outline'}
        color={hasReacted ? 'serving' : undefined}
        text={count || translate('feed.reactions.add')}
        role="checkbox"
        aria-checked={hasReacted}
        aria-label={translate('feed.reactions.label', {count})}
        onPress={toggleReaction}
      />
      <CountButton
        icon="comment-outline"
        text={translate('feed.commentCount', {count: commentCount})}
        onPress={onComment}
      />
      {showsReactors && count > 0 && (
        <ReactorAvatars post={post} reactorIds={reactorIds} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {margin: -SPACING.sm, marginBottom: -SPACING.md},
});
