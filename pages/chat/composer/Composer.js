import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {MessageInput} from '../../../components/inputs/MessageInput';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {MaxFontScaleContext} from '../../../components/text/MaxFontScaleContext';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';
import {BAR_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {AttachmentComposer} from '../../media/AttachmentComposer';
import {useAttachmentComposer} from '../../media/useAttachmentComposer';
import {MessageQuote} from '../MessageQuote';
import {DraftAttachments} from './DraftAttachments';
import {useComposer} from './useComposer';

export function Composer({
  conversationId,
  initialDraft,
  replyToId,
  onReplyChange,
}) {
  const isOnline = useIsOnline();
  const inputRef = useRef(null);
  const draft = useComposer({
    conversationId,
    initialDraft,
    replyToId,
    onReplyChange,
  });
  const attachmentComposer = useAttachmentComposer({
    onAdd: draft.addAttachment,
    scope: {type: 'conversation', id: conversationId},
  });
  const isTooLong = draft.excessLength > 0;

  useEffect(() => {
    if (replyToId) {
      inputRef.current.focus();
    }
  }, [replyToId]);

  return (
    <MaxFontScaleContext value={BAR_FONT_SCALE}>
      {replyToId && (
        <Row>
          <MessageQuote
            conversationId={conversationId}
            messageId={replyToId}
            style={styles.quote}
          />
          <IconButton
            icon="close"
            size={20}
            label={translate('chat.composer.cancelReply')}
            onPress={() => onReplyChange(null)}
          />
        </Row>
      )}
      {draft.attachments.length > 0 && (
        <DraftAttachments
          attachments={draft.attachments}
          onRemove={draft.removeAttachment}
        />
      )}
      {isTooLong && (
        <AppText variant="caption" color="error" role="alert">
          {translate('chat.composer.tooLong', {count: draft.excessLength})}
        </AppText>
      )}
      <Row gap={SPACING.sm} style={styles.inputRow}>
        <IconButton
          icon="plus-circle-outline"
          size={28}
          color="onSurfaceVariant"
          label={translate('chat.composer.attach')}
          onPress={attachmentComposer.openMenu}
          style={styles.attachButton}
        />
        <MessageInput
          ref={inputRef}
          label={translate('chat.composer.label')}
          value={draft.text}
          onChangeText={draft.setText}
          isInvalid={isTooLong}
          testID="chat.input"
        />
        {draft.hasContent ? (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={translate('chat.composer.send')}
            isDisabled={!isOnline || isTooLong}
            onPress={draft.sendDraft}
          />
        ) : (
          <IconButton
            icon="microphone"
            variant="tonal"
            label={translate('chat.composer.record')}
            onPress={attachmentComposer.openRecorder}
          />
        )}
      </Row>
      <AttachmentComposer composer={attachmentComposer} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  quote: {flex: 1},
  inputRow: {alignItems: 'flex-end'},
  attachButton: {marginLeft: -SPACING.sm, marginRight: -SPACING.xs},
});
