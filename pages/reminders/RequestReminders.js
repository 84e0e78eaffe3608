import {ListRow} from '../../components/lists/ListRow';
import {usePopup} from '../../components/popups/usePopup';
import {useReminderEntries} from '../../data/reminders';
import {translate} from '../../logic/localization/translate';
import {getLinkedRequestId} from '../../logic/reminders/reminderForm';
import {PermissionNotice} from '../notifications/PermissionNotice';
import {ReminderEditor} from './editor/ReminderEditor';
import {ReminderCard} from './ReminderCard';

/** Lists the unfinished reminders of a prayer `request`, and adds one while the request is open. */
export function RequestReminders({request}) {
  const editor = usePopup();
  const entries = (useReminderEntries() ?? []).filter(
    ({reminder}) =>
      getLinkedRequestId(reminder) === request.id && !reminder.done,
  );
  const hasEntries = entries.length > 0;

  return (
    <>
      <ReminderCard
        entries={entries}
        lastRow={
          request.status === 'open' && (
            <ListRow
              icon="bell-plus-outline"
              title={translate(
                hasEntries ? 'reminders.addAnother' : 'reminders.remindMe',
              )}
              subtitle={!hasEntries && translate('reminders.remindMeSubtitle')}
              onPress={() => editor.open()}
              testID="prayerDetail.remindButton"
            />
          )
        }
        testID="prayerDetail.reminders"
      />
      {hasEntries && <PermissionNotice />}
      {editor.isOpen && (
        <ReminderEditor request={request} onClose={editor.close} />
      )}
    </>
  );
}
