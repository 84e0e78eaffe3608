import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {AppText} from '../../../components/text/AppText';
import {describeMessage} from '../../../logic/chat/messageText';
import {applyOpacity} from '../../../styles/colors';
import {SPACING, TOUCH_TARGET} from '../../../styles/metrics';
import {PostText} from '../../feed/PostText';
import {MessageQuote} from '../MessageQuote';
import {useAuthorName} from '../useAuthorName';
import {getBubbleShape} from './bubbleShape';

export function TextBubble({conversationId, message, isOwn, onOpenActions}) {
  const {colors} = useTheme();
  const authorName = useAuthorName(message.authorId);
  const bubbleStyle = [styles.bubble, getBubbleShape(isOwn)];
  const color = isOwn ? 'onPrimary' : undefined;

  if (message.removedBy) {
    return (
      <View
        style={[
          bubbleStyle,
          styles.removed,
          {borderColor: applyOpacity(colors.outline, 0.45)},
        ]}>
        <AppText variant="note" color="onSurfaceVariant">
          {describeMessage(message)}
        </AppText>
      </View>
    );
  }
  return (
    <AppPressable
      accessibilityHint={authorName}
      onPress={onOpenActions}
      onLongPress={onOpenActions}
      style={[
        bubbleStyle,
        {backgroundColor: isOwn ? colors.primary : colors.surface},
      ]}>
      {message.replyToId && (
        <MessageQuote
          conversationId={conversationId}
          messageId={message.replyToId}
          color={color}
        />
      )}
      <PostText
        text={message.text}
        color={color}
        linkColor={color}
        selectable={false}
        isInButton
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  removed: {borderWidth: 1},
});
