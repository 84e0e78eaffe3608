import {MAX_ENTRY_LENGTH} from '@streamside/functions/domain/assistant';
import {Keyboard} from 'react-native';

import {Chip} from '../../../components/buttons/Chip';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {usePopup} from '../../../components/popups/usePopup';
import {getEntryLabel} from '../../../logic/journal/entries';
import {translate} from '../../../logic/localization/translate';
import {EntrySheet} from './EntrySheet';

/** Shows or chooses the journal entry that is sent with the next question. */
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
      <ListCard>
        <ListRow
          icon="feather"
          title={getEntryLabel(entry)}
          subtitle={translate(
            entryText.length > MAX_ENTRY_LENGTH
              ? 'assistant.entry.partial'
              : 'assistant.entry.whole',
          )}
          trailing={
            <IconButton
              icon="close"
              size={20}
              label={translate('assistant.entry.remove')}
              onPress={() => onChange(null)}
            />
          }
          testID="assistant.entry"
        />
      </ListCard>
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
