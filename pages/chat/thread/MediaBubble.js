import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {PostText} from '../../feed/PostText';
import {AttachmentGrid} from '../../media/AttachmentGrid';
import {isVisual} from '../../media/describeAttachment';
import {VoiceNote} from '../../media/VoiceNote';
import {MessageQuote} from '../MessageQuote';
import {getBubbleShape} from './bubbleShape';

/** A press on the attachment opens or plays it, so the actions have their own button. */
export function MediaBubble({conversationId, message, isOwn, onOpenActions}) {
  const {attachment, replyToId, text} = message;
  const {colors} = useTheme();
  const backgroundColor = isOwn ? colors.primaryContainer : colors.surface;
  const color = isOwn ? 'onPrimaryContainer' : undefined;

  return (
    <Row gap={0} style={[styles.row, isOwn && styles.ownRow]}>
      <View style={[styles.bubble, getBubbleShape(isOwn), {backgroundColor}]}>
        {replyToId && (
          <MessageQuote
            conversationId={conversationId}
            messageId={replyToId}
            color={color}
            style={styles.text}
          />
        )}
        {isVisual(attachment) ? (
          <AttachmentGrid key={attachment.id} attachments={[attachment]} />
        ) : (
          <VoiceNote attachment={attachment} style={styles.voiceNote} />
        )}
        {text !== '' && (
          <View style={styles.text}>
            <PostText text={text} color={color} linkColor={color} />
          </View>
        )}
      </View>
      <IconButton
        icon="dots-vertical"
        size={20}
        color="onSurfaceVariant"
        label={translate('chat.actions.title')}
        onPress={onOpenActions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignSelf: 'stretch'},
  ownRow: {flexDirection: 'row-reverse'},
  bubble: {flex: 1, maxWidth: 260, padding: 6},
  text: {marginHorizontal: SPACING.sm, marginVertical: 6},
  voiceNote: {marginHorizontal: 6},
});
