import {GroupGate} from '../../groups/GroupGate';
import {GroupReminderList} from './GroupReminderList';

export function GroupRemindersPage({route}) {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <GroupReminderList group={group} />}
    </GroupGate>
  );
}
