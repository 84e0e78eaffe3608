import {useNavigation} from '@react-navigation/native';
import {isModerator} from '@streamside/functions/domain/groups';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {useGroupReminderEntries} from '../../../data/groupReminders';
import {translate} from '../../../logic/localization/translate';
import {GroupReminderRow} from './GroupReminderRow';

/** Shows the group's next reminder, or invites a moderator to schedule one. */
export function NextReminderCard({group}) {
  const navigation = useNavigation();
  const entries = useGroupReminderEntries(group.id);
  const openReminders = () =>
    navigation.navigate('GroupReminders', {groupId: group.id});
  if (!entries || (entries.length === 0 && !isModerator(group.role))) {
    return null;
  }
  const otherCount = entries.length - 1;

  return (
    <ListCard testID="nextReminder">
      {entries.length > 0 ? (
        <GroupReminderRow
          entry={entries[0]}
          maxTitleLineCount={2}
          value={
            otherCount > 0
              ? translate('reminders.moreCount', {count: otherCount})
              : undefined
          }
          onPress={openReminders}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="calendar-plus-outline" color="accent" />}
          title={translate('feed.reminders.invitation')}
          subtitle={translate('feed.reminders.invitationSubtitle')}
          onPress={openReminders}
        />
      )}
    </ListCard>
  );
}
