import {useCallback} from 'react';

import {useSnackbar} from '../../components/popups/useSnackbar';
import {useTimeZone} from '../../data/localTime';
import {
  useDeleteReminder,
  useRestoreReminder,
  useSetReminderDone,
  useSnoozeReminder,
} from '../../data/reminders';
import {getLocalDate, getLocalTime} from '../../logic/calendar/timeZones';
import {translate} from '../../logic/localization/translate';
import {useFormatDue} from './useFormatDue';

/** Returns the actions on a reminder. Each offers Undo once it is saved. */
export function useReminderActions() {
  const {showSnackbar} = useSnackbar();
  const timeZone = useTimeZone();
  const formatDue = useFormatDue();
  const {mutate: saveDone} = useSetReminderDone();
  const {mutate: saveSnooze} = useSnoozeReminder();
  const {mutate: saveDeletion} = useDeleteReminder();
  const {mutate: restoreReminder} = useRestoreReminder();

  const createUndoOptions = useCallback(
    (message, onAction) => ({
      onSuccess: () =>
        showSnackbar({
          message,
          actionLabel: translate('common.undo'),
          onAction,
        }),
    }),
    [showSnackbar],
  );

  const setDone = useCallback(
    (reminderId, isDone) => {
      const undoOptions = createUndoOptions(
        translate('reminders.actions.markedDone'),
        () => saveDone({reminderId, isDone: false}),
      );
      saveDone({reminderId, isDone}, isDone ? undoOptions : {});
    },
    [createUndoOptions, saveDone],
  );

  function snoozeReminder(reminder, snoozedUntil) {
    const reminderId = reminder.id;
    const due = formatDue({
      date: getLocalDate(snoozedUntil, timeZone),
      time: getLocalTime(snoozedUntil, timeZone),
    });
    saveSnooze(
      {reminderId, snoozedUntil},
      createUndoOptions(translate('reminders.actions.snoozed', {due}), () =>
        saveSnooze({reminderId, snoozedUntil: reminder.snoozedUntil}),
      ),
    );
  }

  function removeReminder(reminderId) {
    saveDeletion(
      reminderId,
      createUndoOptions(translate('reminders.actions.deleted'), () =>
        restoreReminder(reminderId),
      ),
    );
  }

  return {setDone, snoozeReminder, removeReminder};
}
