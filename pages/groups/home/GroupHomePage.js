import {GroupGate} from '../GroupGate';
import {GroupHome} from './GroupHome';

export function GroupHomePage({route}) {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <GroupHome key={group.id} group={group} />}
    </GroupGate>
  );
}
