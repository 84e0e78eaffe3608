import {GroupGate} from '../GroupGate';
import {SubgroupList} from './SubgroupList';

export function SubgroupsPage({route}) {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <SubgroupList group={group} />}
    </GroupGate>
  );
}
