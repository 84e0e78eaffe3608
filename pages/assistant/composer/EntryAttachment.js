import {MAX_ENTRY_LENGTH} from '@streamside/functions/domain/assistant';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/buttons/Chip';
import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {usePopup} from '../../../components/popups/usePopup';
import {AppText} from '../../../components/text/AppText';
import {getEntryLabel} from '../../../logic/journal/entries';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {EntrySheet} from './EntrySheet';

/** Shows or chooses the journal entry that is sent with the next question. It stays small, to leave room for the thread. */
export function EntryAttachment({entry, entryText, onChange}) {
  const sheet = usePopup();

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  function selectEntry(entryId) {
    sheet.close();
    onChange(entryId);
  }

  if (entry) {
    return (
      <Card style={styles.card} testID="assistant.entry">
        <AppIcon name="feather" color="primary" />
        <View style={styles.texts}>
          <AppText variant="bodyMedium" numberOfLines={1}>
            {getEntryLabel(entry)}
          </AppText>
          <AppText variant="caption">
            {translate(
              entryText.length > MAX_ENTRY_LENGTH
                ? 'assistant.entry.partial'
                : 'assistant.entry.whole',
            )}
          </AppText>
        </View>
        <IconButton
          icon="close"
          size={20}
          label={translate('assistant.entry.remove')}
          onPress={() => onChange(null)}
        />
      </Card>
    );
  }
  return (
    <Row>
      <Chip
        icon="plus"
        tone="tonal"
        label={translate('assistant.entry.choose')}
        onPress={openSheet}
      />
      {sheet.isOpen && (
        <EntrySheet onSelect={selectEntry} onClose={sheet.close} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  texts: {flex: 1},
});
