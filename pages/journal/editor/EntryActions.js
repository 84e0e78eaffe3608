import {useNavigation} from '@react-navigation/native';

import {IconButton} from '../../../components/buttons/IconButton';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useDeleteEntry, useRestoreEntry} from '../../../data/journalEntries';
import {translate} from '../../../logic/localization/translate';
import {ExportButton} from '../../journalExport/ExportButton';

/** Renders the header's bookmark and delete buttons. */
export function EntryActions({editor}) {
  const {entry} = editor;
  const navigation = useNavigation();
  const {showSnackbar} = useSnackbar();
  const {mutate: deleteEntry} = useDeleteEntry();
  const {mutate: restoreEntry} = useRestoreEntry();

  function handleDeleted() {
    navigation.goBack();
    showSnackbar({
      message: translate('journal.editor.deleted'),
      actionLabel: translate('common.undo'),
      onAction: () => restoreEntry(entry.id),
    });
  }

  if (entry.deletedAt) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={entry.bookmarked ? 'bookmark' : 'bookmark-outline'}
        color={entry.bookmarked ? 'accent' : undefined}
        label={translate(
          entry.bookmarked
            ? 'journal.editor.removeBookmark'
            : 'journal.editor.addBookmark',
        )}
        onPress={() => editor.changeFields({bookmarked: !entry.bookmarked})}
        testID="journalEditor.bookmarkButton"
      />
      <ExportButton entryId={entry.id} testID="journalEditor.exportButton" />
      <IconButton
        icon="delete-outline"
        label={translate('journal.editor.delete')}
        onPress={() => deleteEntry(entry.id, {onSuccess: handleDeleted})}
        testID="journalEditor.deleteButton"
      />
    </>
  );
}
