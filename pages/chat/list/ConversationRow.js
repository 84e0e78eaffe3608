import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {useDisplayName} from '../../../data/profiles';
import {describeMessage} from '../../../logic/chat/messageText';
import {translate} from '../../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {UnreadBadge} from '../UnreadBadge';
import {useMessageTimes} from '../useMessageTimes';

function getPreview({lastMessage, peerId}) {
  if (!lastMessage) {
    return translate('chat.removedBy.author');
  }
  const text = describeMessage(lastMessage);
  return lastMessage.authorId === peerId
    ? text
    : translate('chat.ownPreview', {text});
}

/** Renders the summary of a direct conversation, which opens its chat. */
export function ConversationRow({summary}) {
  const {id, peerId, lastMessage, unreadCount, isMuted} = summary;
  const navigation = useNavigation();
  const peerName = useDisplayName(peerId);
  const {formatTimeOrDay} = useMessageTimes();

  return (
    <AppPressable
      onPress={() => navigation.navigate('Chat', {conversationId: id})}
      style={styles.row}
      testID={`conversations.row.${id}`}>
      <ProfileAvatar userId={peerId} />
      <View style={styles.fill}>
        <Row gap={SPACING.sm}>
          <AppText variant="title" numberOfLines={1} style={styles.fill}>
            {peerName}
          </AppText>
          {lastMessage && (
            <AppText
              variant="caption"
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {formatTimeOrDay(lastMessage.createdAt)}
            </AppText>
          )}
        </Row>
        <Row gap={SPACING.sm}>
          <LinkedText
            variant="bodySmall"
            color={unreadCount > 0 ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
            style={styles.fill}
            isInButton>
            {getPreview(summary)}
          </LinkedText>
          {isMuted && (
            <View
              accessible
              role="img"
              aria-label={translate('chat.menu.muted')}>
              <AppIcon
                name="bell-off-outline"
                size={18}
                color="onSurfaceVariant"
              />
            </View>
          )}
          <UnreadBadge unreadCount={unreadCount} isMuted={isMuted} />
        </Row>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  fill: {flex: 1},
});
