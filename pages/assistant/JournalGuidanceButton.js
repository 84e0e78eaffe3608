import {useNavigation} from '@react-navigation/native';

import {Button} from '../../components/buttons/Button';
import {translate} from '../../logic/localization/translate';

/** Saves the entry of the journal's `editor`, and opens the assistant with it chosen. */
export function JournalGuidanceButton({
  editor: {entry, isStored, flushChanges},
}) {
  const navigation = useNavigation();

  async function openAssistant() {
    await flushChanges();
    navigation.navigate('Assistant', {entryId: entry.id});
  }

  if (!isStored || !entry.bodyHtml || entry.deletedAt) {
    return null;
  }
  return (
    <Button
      variant="text"
      isCompact
      icon="creation-outline"
      label={translate('assistant.openFromJournal')}
      onPress={openAssistant}
    />
  );
}
