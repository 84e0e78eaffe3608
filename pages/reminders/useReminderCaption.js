import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';
import {useFormatDue} from './useFormatDue';

/** Returns text such as "9:30 AM · Daily · High priority". `impliedDate` is left out. */
export function useReminderCaption(
  {reminder, date, time, isDone, isSnoozed},
  impliedDate,
) {
  const formatDue = useFormatDue();
  const {formatTime} = useFormatters();
  const {repeat, priority} = reminder;
  const isRepeating = repeat !== 'once';
  const due = date === impliedDate ? formatTime(time) : formatDue({date, time});

  if (isDone) {
    return isRepeating ? translate('reminders.next', {due}) : due;
  }
  return [
    due,
    isSnoozed && translate('reminders.snoozed'),
    isRepeating && translate(`reminders.repeat.${repeat}`),
    priority !== 'normal' && translate(`reminders.priorityCaption.${priority}`),
  ]
    .filter(Boolean)
    .join(' · ');
}
