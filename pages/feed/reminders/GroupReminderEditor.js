import {zodResolver} from '@hookform/resolvers/zod';
import {reminderDetailsSchema} from '@streamside/functions/domain/reminders';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {Notice} from '../../../components/states/Notice';
import {useSaveGroupReminder} from '../../../data/groupReminders';
import {useTimeZone} from '../../../data/localTime';
import {useRequestNotificationPermission} from '../../../data/notifications/permission';
import {createRecordId} from '../../../data/sync/recordId';
import {getTimeZoneLabel} from '../../../logic/calendar/timeZoneSearch';
import {translate} from '../../../logic/localization/translate';
import {
  getNewReminderValues,
  getReminderValues,
} from '../../../logic/reminders/reminderForm';
import {useServices} from '../../../services/ServicesContext';
import {DueFields} from '../../reminders/editor/DueFields';
import {PriorityField} from '../../reminders/editor/PriorityField';
import {RepeatField} from '../../reminders/editor/RepeatField';
import {TitleField} from '../../reminders/editor/TitleField';
import {FormSheet} from '../FormSheet';

/** Edits a group's `reminder` in its own time zone, or creates one in the member's. Mount it only while open. */
export function GroupReminderEditor({groupId, reminder, onClose}) {
  const {clock} = useServices();
  const {showSnackbar} = useSnackbar();
  const memberTimeZone = useTimeZone();
  const mutation = useSaveGroupReminder();
  const {mutate: requestPermission} = useRequestNotificationPermission();
  const [reminderId] = useState(() => reminder?.documentId ?? createRecordId());
  const timeZone = reminder?.timeZone ?? memberTimeZone;
  const {control, formState, handleSubmit} = useForm({
    defaultValues: reminder
      ? getReminderValues(reminder)
      : getNewReminderValues({now: clock.getNow(), timeZone}),
    resolver: zodResolver(reminderDetailsSchema),
  });

  function handleSaved() {
    onClose();
    requestPermission();
    showSnackbar({message: translate('feed.reminders.saved')});
  }

  return (
    <FormSheet
      title={translate(
        reminder ? 'feed.reminders.editTitle' : 'feed.reminders.newTitle',
      )}
      saveLabel={translate(reminder ? 'common.save' : 'feed.reminders.create')}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSave={handleSubmit((values) =>
        mutation.mutate(
          {...values, groupId, reminderId, timeZone},
          {onSuccess: handleSaved},
        ),
      )}
      onClose={onClose}
      testID="groupReminderEditor">
      <TitleField
        control={control}
        placeholder={translate('feed.reminders.titlePlaceholder')}
      />
      <DueFields control={control} timeZone={timeZone} />
      <RepeatField control={control} />
      <PriorityField control={control} />
      <Notice
        tone="info"
        icon="earth"
        message={translate('feed.reminders.timeZoneHint', {
          zone: getTimeZoneLabel(timeZone, clock.getNow()),
        })}
      />
    </FormSheet>
  );
}
