import {ListCard} from '../../components/lists/ListCard';
import {AppText} from '../../components/text/AppText';
import {SectionHeader} from '../../components/text/SectionHeader';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {ReminderTimeRow} from '../settings/ReminderTimeRow';
import {UserSwitchRow} from '../settings/UserSwitchRow';
import {PermissionNotice} from './PermissionNotice';

export function NotificationSettings() {
  const {push} = useServices();
  const {mutate: updateUser} = useUpdateUser();
  const notifiesMorning = useUserField('notifiesMorning');
  const morningTime = useUserField('morningReminderTime');

  return (
    <>
      <SectionHeader title={translate('notifications.title')} />
      <PermissionNotice />
      <ListCard testID="settings.notifications">
        <UserSwitchRow
          field="notifiesMorning"
          icon="book-open-page-variant-outline"
        />
        {notifiesMorning && (
          <ReminderTimeRow
            value={morningTime}
            onChange={(morningReminderTime) =>
              updateUser({morningReminderTime})
            }
          />
        )}
        <UserSwitchRow
          field="notifiesHabits"
          icon="checkbox-marked-circle-outline"
        />
        <UserSwitchRow field="notifiesReminders" icon="bell-outline" />
        <UserSwitchRow field="notifiesInbox" icon="account-group-outline" />
        <UserSwitchRow field="showsPrayerText" icon="cellphone-lock" />
      </ListCard>
      <AppText variant="caption" align="center">
        {translate(
          push.firesWhenClosed
            ? 'inbox.backgroundLimit'
            : 'notifications.browserLimit',
        )}
      </AppText>
    </>
  );
}
