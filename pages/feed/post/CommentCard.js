import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {Byline} from '../Byline';
import {HiddenContentNotice} from '../HiddenContentNotice';
import {PostText} from '../PostText';

const AVATAR_SIZE = 32;

export function CommentCard({comment, authorRole, onOpenActions}) {
  // An ID rather than a flag, because the list recycles this component.
  const [revealedId, setRevealedId] = useState(null);

  if (comment.isHidden && revealedId !== comment.id) {
    return (
      <HiddenContentNotice
        message={translate('feed.comment.hidden')}
        onReview={() => setRevealedId(comment.id)}
      />
    );
  }
  return (
    <Card style={styles.card} testID={`comment.${comment.id}`}>
      <Byline
        content={comment}
        authorRole={authorRole}
        avatarSize={AVATAR_SIZE}
        actionsLabel={translate('feed.comment.actions')}
        onOpenActions={onOpenActions}
      />
      <View style={styles.body}>
        <PostText text={comment.body} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.md, gap: SPACING.xs},
  body: {paddingLeft: AVATAR_SIZE + SPACING.md},
});
