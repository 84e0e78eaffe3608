import {LinkRow} from '../../components/lists/LinkRow';
import {useToday} from '../../data/localTime';
import {useReminderEntries} from '../../data/reminders';
import {translate} from '../../logic/localization/translate';
import {isEntryDue} from '../../logic/reminders/reminderList';

/** The row in More, with the number of reminders that are due. */
export function RemindersRow() {
  const today = useToday();
  const count = useReminderEntries()?.filter((entry) =>
    isEntryDue(entry, today),
  ).length;

  return (
    <LinkRow
      routeName="Reminders"
      icon="bell-outline"
      title={translate('reminders.title')}
      value={count ? translate('reminders.dueCount', {count}) : undefined}
      testID="more.reminders"
    />
  );
}
