import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppText} from '../../components/text/AppText';
import {LinkedText} from '../../components/text/LinkedText';
import {useHiddenUserIds} from '../../data/blocks';
import {useMessage} from '../../data/chat/messages';
import {describeMessage} from '../../logic/chat/messageText';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {useAuthorName} from './useAuthorName';

/** Quotes the current state of a message, so removed or hidden text never shows in a reply. */
export function MessageQuote({conversationId, messageId, color, style}) {
  const {colors} = useTheme();
  const message = useMessage({conversationId, messageId});
  const hiddenUserIds = useHiddenUserIds();
  const isVisible = Boolean(message) && !hiddenUserIds.has(message.authorId);
  const authorName = useAuthorName(isVisible ? message.authorId : undefined);
  const fallbackKey =
    message === undefined ? 'chat.earlierMessage' : 'chat.missingMessage';
  const accentColor = color ?? 'primary';

  return (
    <View
      style={[styles.quote, {borderColor: colors[accentColor]}, style]}
      testID="chat.quote">
      {isVisible && (
        <AppText variant="captionStrong" color={accentColor} numberOfLines={1}>
          {authorName}
        </AppText>
      )}
      <LinkedText
        variant="caption"
        color={color}
        numberOfLines={2}
        linkColor={accentColor}
        isInButton>
        {isVisible ? describeMessage(message) : translate(fallbackKey)}
      </LinkedText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {paddingLeft: SPACING.sm, borderLeftWidth: 2},
});
