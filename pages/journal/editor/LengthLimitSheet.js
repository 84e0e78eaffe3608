import {useNavigation} from '@react-navigation/native';

import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {translate} from '../../../logic/localization/translate';

export function LengthLimitSheet({popup}) {
  const navigation = useNavigation();

  return (
    <ConfirmationSheet
      isOpen={popup.isOpen}
      title={translate('journal.editor.tooLongTitle')}
      message={translate('journal.editor.tooLongMessage')}
      confirmLabel={translate('journal.editor.startNewEntry')}
      cancelLabel={translate('common.keepEditing')}
      onConfirm={() => {
        popup.close();
        navigation.replace('JournalEditor');
      }}
      onClose={popup.close}
      testID="journalEditor.limitSheet"
    />
  );
}
