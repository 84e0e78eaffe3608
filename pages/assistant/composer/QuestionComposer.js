import {useMemo} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {MessageInput} from '../../../components/inputs/MessageInput';
import {Row} from '../../../components/layout/Row';
import {MaxFontScaleContext} from '../../../components/text/MaxFontScaleContext';
import {detectCrisisTopics} from '../../../logic/assistant/crisis';
import {translate} from '../../../logic/localization/translate';
import {BAR_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {HelpPrompt} from '../help/HelpPrompt';
import {ComposerNotice} from './ComposerNotice';
import {EntryAttachment} from './EntryAttachment';

/** With large text, the notices scroll within this fraction of the window's height. */
const MAX_NOTICES_HEIGHT_FRACTION = 0.35;

function useMentionsCrisis(text) {
  return useMemo(() => detectCrisisTopics(text).length > 0, [text]);
}

export function QuestionComposer({assistant, onSend}) {
  const {mode, text, entryText, isEditable} = assistant;
  const {height} = useWindowDimensions();
  const isTextUrgent = useMentionsCrisis(text);
  const isEntryUrgent = useMentionsCrisis(entryText);
  const isUrgent = isTextUrgent || isEntryUrgent;
  const isExhausted = assistant.status?.remainingCount === 0;

  return (
    <MaxFontScaleContext value={BAR_FONT_SCALE}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[
          styles.notices,
          {maxHeight: height * MAX_NOTICES_HEIGHT_FRACTION},
        ]}
        contentContainerStyle={styles.noticeContent}>
        {isUrgent && <HelpPrompt isUrgent />}
        <ComposerNotice assistant={assistant} onRetry={onSend} />
        {isExhausted && !isUrgent && <HelpPrompt />}
        {mode === 'journal' && isEditable && (
          <EntryAttachment
            entry={assistant.entry}
            entryText={entryText}
            onChange={assistant.selectEntry}
          />
        )}
      </ScrollView>
      <Row gap={SPACING.sm} style={styles.inputRow}>
        <MessageInput
          label={translate('assistant.composer.label')}
          aria-disabled={!isEditable}
          readOnly={!isEditable}
          placeholder={translate(
            isExhausted
              ? 'assistant.limit.placeholder'
              : `assistant.modes.${mode}.placeholder`,
          )}
          value={text}
          onChangeText={assistant.setText}
          isInvalid={assistant.excessLength > 0}
          testID="assistant.input"
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={translate('assistant.composer.send')}
          isDisabled={!assistant.canSend}
          onPress={onSend}
          testID="assistant.sendButton"
        />
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  notices: {flexGrow: 0},
  noticeContent: {gap: SPACING.sm},
  inputRow: {alignItems: 'flex-end'},
});
