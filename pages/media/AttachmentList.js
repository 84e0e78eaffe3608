import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {IconButton} from '../../components/buttons/IconButton';
import {Row} from '../../components/layout/Row';
import {usePopup} from '../../components/popups/usePopup';
import {translate} from '../../logic/localization/translate';
import {RADIUS, SPACING} from '../../styles/metrics';
import {AttachmentGrid} from './AttachmentGrid';
import {isVisual} from './describeAttachment';
import {RemoveAttachmentSheet} from './RemoveAttachmentSheet';
import {VoiceNote} from './VoiceNote';

/**
 * Shows photos and videos, then voice notes. With `onRemove`, each can be removed.
 * `onDetach` does so without a question, and leaves the files to the caller.
 */
export function AttachmentList({attachments, onRemove, onDetach, style}) {
  const {colors} = useTheme();
  const removal = usePopup();
  const handleRemove = onRemove ? removal.open : onDetach;
  const visuals = attachments.filter(isVisual);
  const voiceNotes = attachments.filter((attachment) => !isVisual(attachment));
  const voiceColors = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  if (attachments.length === 0) {
    return null;
  }

  return (
    <View style={[styles.list, style]} testID="attachments">
      {visuals.length > 0 && (
        <AttachmentGrid attachments={visuals} onRemove={handleRemove} />
      )}
      {voiceNotes.map((attachment) => (
        <Row key={attachment.id} gap={0} style={[styles.voiceRow, voiceColors]}>
          <VoiceNote attachment={attachment} style={styles.voiceNote} />
          {handleRemove && (
            <IconButton
              icon="close"
              size={20}
              color="onSurfaceVariant"
              label={translate('media.kinds.audio.remove')}
              onPress={() => handleRemove(attachment)}
            />
          )}
        </Row>
      ))}
      {removal.isOpen && (
        <RemoveAttachmentSheet
          attachment={removal.value}
          onRemove={onRemove}
          onClose={removal.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  voiceRow: {padding: SPACING.xs, borderRadius: RADIUS.tile, borderWidth: 1},
  voiceNote: {flex: 1, marginHorizontal: SPACING.sm},
});
