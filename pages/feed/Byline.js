import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/buttons/IconButton';
import {Row} from '../../components/layout/Row';
import {AppIcon} from '../../components/media/AppIcon';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {MemberName} from '../profiles/MemberName';
import {ProfileAvatar} from '../profiles/ProfileAvatar';
import {useAgeText} from './useAgeText';

/** Names the author and age of `content`, beside a button that calls `onOpenActions`, if given. */
export function Byline({
  content,
  authorRole,
  avatarSize,
  actionsLabel,
  onOpenActions,
}) {
  const {authorId, createdAt, pinned, isEdited} = content;
  const age = useAgeText(createdAt);
  const caption = [
    authorRole && translate(`groups.roles.${authorRole}`),
    pinned ? translate('feed.pinned') : age,
    isEdited && translate('feed.edited'),
  ];

  return (
    <Row>
      <ProfileAvatar userId={authorId} size={avatarSize} />
      <View style={styles.titles}>
        <MemberName userId={authorId} />
        <AppText variant="caption">
          {caption.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {pinned && <AppIcon name="pin" size={20} color="accent" />}
      {onOpenActions && (
        <IconButton
          icon="dots-horizontal"
          color="onSurfaceVariant"
          label={actionsLabel}
          onPress={() => onOpenActions(content)}
          style={styles.actionsButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
  actionsButton: {marginHorizontal: -SPACING.sm},
});
