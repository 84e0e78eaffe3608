import {useNavigation} from '@react-navigation/native';

import {Notice} from '../../../components/states/Notice';
import {useRestoreEntry} from '../../../data/journalEntries';
import {useRevisions} from '../../../data/journalRevisions';
import {translate} from '../../../logic/localization/translate';

/** Tells that `entry` is deleted, or has earlier versions. */
export function EntryNotices({entry}) {
  const navigation = useNavigation();
  const {data: revisions = []} = useRevisions(entry.id);
  const {mutate: restoreEntry} = useRestoreEntry();
  const count = revisions.length;

  return (
    <>
      {Boolean(entry.deletedAt) && (
        <Notice
          tone="info"
          icon="delete-clock-outline"
          message={translate('journal.editor.isDeleted')}
          actionLabel={translate('journal.restore')}
          onAction={() => restoreEntry(entry.id)}
          testID="journalEditor.deletedNotice"
        />
      )}
      {count > 0 && (
        <Notice
          icon="history"
          message={translate('journal.editor.hasRevisions', {count})}
          actionLabel={translate('journal.editor.showRevisions', {count})}
          onAction={() =>
            navigation.navigate('JournalRevisions', {entryId: entry.id})
          }
          testID="journalEditor.revisionsNotice"
        />
      )}
    </>
  );
}
