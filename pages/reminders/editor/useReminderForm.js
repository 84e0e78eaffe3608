import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useTimeZone} from '../../../data/localTime';
import {useRequestNotificationPermission} from '../../../data/notifications/permission';
import {useSaveReminder} from '../../../data/reminders';
import {translate} from '../../../logic/localization/translate';
import {
  getNewReminderValues,
  getReminderValues,
  reminderSchema,
} from '../../../logic/reminders/reminderForm';
import {useServices} from '../../../services/ServicesContext';

export function useReminderForm({reminder, request, onSaved}) {
  const {clock} = useServices();
  const timeZone = useTimeZone();
  const {showSnackbar} = useSnackbar();
  const {mutate: saveReminder, isPending} = useSaveReminder();
  const {mutate: requestPermission} = useRequestNotificationPermission();
  const [initialValues] = useState(() =>
    reminder
      ? getReminderValues(reminder)
      : getNewReminderValues({request, now: clock.getNow(), timeZone}),
  );
  const {control, formState, getValues, handleSubmit, setValue} = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(reminderSchema),
  });
  const {isDirty, isSubmitting} = formState;

  function linkRequest({id, title}) {
    setValue('requestId', id, {shouldDirty: true});
    if (!getValues('title').trim()) {
      setValue('title', title, {shouldDirty: true, shouldValidate: true});
    }
  }

  function handleSaved() {
    onSaved();
    requestPermission();
    if (!reminder) {
      showSnackbar({message: translate('reminders.editor.created')});
    }
  }

  return {
    control,
    isDirty,
    isSaving: isSubmitting || isPending,
    linkRequest,
    submitForm: handleSubmit((values) =>
      saveReminder(
        {reminderId: reminder?.id, initialValues, values},
        {onSuccess: handleSaved},
      ),
    ),
  };
}
