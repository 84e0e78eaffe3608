import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {AttachmentTile} from '../../media/AttachmentTile';
import {isVisual} from '../../media/describeAttachment';
import {RemoveAttachmentSheet} from '../../media/RemoveAttachmentSheet';
import {VoiceNote} from '../../media/VoiceNote';

/** Renders a draft's attachments in one row, which leaves room for the keyboard. */
export function DraftAttachments({attachments, onRemove}) {
  const {colors} = useTheme();
  const removal = usePopup();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.items}>
      {attachments.map((attachment) => (
        <Row
          key={attachment.id}
          gap={0}
          style={[styles.item, {backgroundColor: colors.surface}]}>
          {isVisual(attachment) ? (
            <View style={styles.tile}>
              <AttachmentTile attachment={attachment} />
            </View>
          ) : (
            <VoiceNote attachment={attachment} style={styles.voiceNote} />
          )}
          <IconButton
            icon="close"
            size={20}
            label={translate(`media.kinds.${attachment.kind}.remove`)}
            onPress={() => removal.open(attachment)}
          />
        </Row>
      ))}
      {removal.isOpen && (
        <RemoveAttachmentSheet
          attachment={removal.value}
          onRemove={onRemove}
          onClose={removal.close}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  items: {gap: SPACING.sm},
  item: {padding: SPACING.xs, borderRadius: RADIUS.card},
  tile: {width: 84, height: 64, borderRadius: RADIUS.tile, overflow: 'hidden'},
  voiceNote: {width: 220, marginLeft: SPACING.sm},
});
