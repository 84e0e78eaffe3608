import {GroupGate} from '../../groups/GroupGate';
import {GroupPrayers} from './GroupPrayers';

export function GroupPrayersPage({route}) {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <GroupPrayers group={group} />}
    </GroupGate>
  );
}
