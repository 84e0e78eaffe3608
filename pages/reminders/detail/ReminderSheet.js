import {useNavigation} from '@react-navigation/native';

import {Button} from '../../../components/buttons/Button';
import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {Sheet} from '../../../components/popups/Sheet';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {getLinkedRequestId} from '../../../logic/reminders/reminderForm';
import {ReminderEditor} from '../editor/ReminderEditor';
import {LinkedRequestRow} from '../LinkedRequestRow';
import {useReminderActions} from '../useReminderActions';
import {ReminderSummary} from './ReminderSummary';
import {SnoozeOptions} from './SnoozeOptions';

/** Shows the actions on `entry` while there is one. Keep it mounted: its editor and Undo outlast the entry. */
export function ReminderSheet({entry, onClose}) {
  const navigation = useNavigation();
  const {setDone, snoozeReminder, removeReminder} = useReminderActions();
  const editor = usePopup();

  if (editor.isOpen) {
    return <ReminderEditor reminder={editor.value} onClose={editor.close} />;
  }
  if (!entry) {
    return null;
  }
  const {reminder, isDone} = entry;
  const requestId = getLinkedRequestId(reminder);

  function createClosingHandler(runAction) {
    return (value) => {
      onClose();
      runAction(value);
    };
  }

  return (
    <Sheet
      title={reminder.title}
      hasLinkedTitle
      onClose={onClose}
      footer={
        <Button
          label={translate(
            isDone
              ? 'reminders.actions.markNotDone'
              : 'reminders.actions.markDone',
          )}
          icon={isDone ? 'undo' : 'check'}
          onPress={createClosingHandler(() => setDone(reminder.id, !isDone))}
        />
      }
      testID="reminderSheet">
      <ReminderSummary entry={entry} />
      <SnoozeOptions
        entry={entry}
        onSnooze={createClosingHandler((snoozedUntil) =>
          snoozeReminder(reminder, snoozedUntil),
        )}
      />
      {reminder.linkType === 'group' ? (
        <ListCard>
          <ListRow
            icon="account-group-outline"
            title={reminder.groupName}
            subtitle={translate('feed.reminders.label')}
            onPress={createClosingHandler(() =>
              navigation.navigate('GroupReminders', {groupId: reminder.linkId}),
            )}
          />
        </ListCard>
      ) : (
        <ListCard>
          {requestId && (
            <LinkedRequestRow
              requestId={requestId}
              onPress={createClosingHandler(() =>
                navigation.navigate('PrayerDetail', {requestId}),
              )}
            />
          )}
          <ListRow
            icon="pencil-outline"
            title={translate('common.edit')}
            hasChevron={false}
            onPress={createClosingHandler(() => editor.open(reminder))}
          />
          <ListRow
            icon="trash-can-outline"
            title={translate('common.delete')}
            isDestructive
            hasChevron={false}
            onPress={createClosingHandler(() => removeReminder(reminder.id))}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
