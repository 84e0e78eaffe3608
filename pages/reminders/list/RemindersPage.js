import {useCallback} from 'react';

import {FloatingButton} from '../../../components/buttons/FloatingButton';
import {Page} from '../../../components/layout/Page';
import {usePopup} from '../../../components/popups/usePopup';
import {useReminderEntries} from '../../../data/reminders';
import {useFirstPullStatus} from '../../../data/sync/syncHooks';
import {translate} from '../../../logic/localization/translate';
import {ReminderSheet} from '../detail/ReminderSheet';
import {ReminderEditor} from '../editor/ReminderEditor';
import {ReminderList} from './ReminderList';

/** Lists the reminders. The param `reminderId` opens that reminder's sheet. */
export function RemindersPage({navigation, route}) {
  const reminderId = route.params?.reminderId;
  const entries = useReminderEntries();
  const isPullComplete = useFirstPullStatus('reminders') === 'complete';
  const editor = usePopup();
  const selectedEntry = entries?.find(
    ({reminder}) => reminder.id === reminderId,
  );
  const selectReminder = useCallback(
    (id) => navigation.setParams({reminderId: id}),
    [navigation],
  );

  return (
    <Page
      title={translate('reminders.title')}
      isScrollable={false}
      floatingButton={
        (entries?.length > 0 || !isPullComplete) && (
          <FloatingButton
            icon="plus"
            label={translate('reminders.add')}
            onPress={() => editor.open()}
            testID="reminders.addButton"
          />
        )
      }
      testID="reminders.page">
      {entries && (
        <ReminderList
          entries={entries}
          isSelectionMissing={
            Boolean(reminderId) && !selectedEntry && isPullComplete
          }
          onOpen={selectReminder}
          onAdd={() => editor.open()}
        />
      )}
      <ReminderSheet
        entry={selectedEntry}
        onClose={() => selectReminder(undefined)}
      />
      {editor.isOpen && <ReminderEditor onClose={editor.close} />}
    </Page>
  );
}
