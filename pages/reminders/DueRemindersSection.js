import {useNavigation} from '@react-navigation/native';

import {LinkRow} from '../../components/lists/LinkRow';
import {SectionHeader} from '../../components/text/SectionHeader';
import {useTimeZone, useToday} from '../../data/localTime';
import {useReminderEntries} from '../../data/reminders';
import {useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {listTodayEntries} from '../../logic/reminders/reminderList';
import {PermissionNotice} from '../notifications/PermissionNotice';
import {ReminderCard} from './ReminderCard';

const MAX_ROW_COUNT = 5;

/** Also asks for permission on a device where the member signed in after onboarding elsewhere. */
export function DueRemindersSection() {
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const hidesCompleted = useUserField('hidesCompleted');
  const notifiesMorning = useUserField('notifiesMorning');
  const entries = listTodayEntries(
    useReminderEntries() ?? [],
    today,
    timeZone,
  ).filter(({isDone}) => !(isDone && hidesCompleted));
  const overflowCount = entries.length - MAX_ROW_COUNT;

  return (
    <>
      {entries.length > 0 && (
        <SectionHeader
          title={translate('reminders.dueToday')}
          actionLabel={translate('common.seeAll')}
          onAction={() => navigation.navigate('Reminders')}
          testID="today.remindersHeader"
        />
      )}
      <ReminderCard
        entries={entries.slice(0, MAX_ROW_COUNT)}
        impliedDate={today}
        lastRow={
          overflowCount > 0 && (
            <LinkRow
              routeName="Reminders"
              title={translate('reminders.moreCount', {count: overflowCount})}
            />
          )
        }
        testID="today.reminders"
      />
      {notifiesMorning && <PermissionNotice permissions={['undetermined']} />}
    </>
  );
}
