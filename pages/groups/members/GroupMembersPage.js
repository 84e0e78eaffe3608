import {GroupGate} from '../GroupGate';
import {MemberList} from './MemberList';

export function GroupMembersPage({route}) {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <MemberList group={group} />}
    </GroupGate>
  );
}
