import {useRefreshMembership} from '../../data/groups';
import {FunctionConfirmationSheet} from '../sync/FunctionConfirmationSheet';

export function LeaveGroupSheet({group, onClose}) {
  const {mutate: refreshMembership} = useRefreshMembership();

  return (
    <FunctionConfirmationSheet
      feature="groups"
      functionName="leaveGroup"
      textKey={group.parentId ? 'leaveSubgroup' : 'leaveGroup'}
      input={{groupId: group.id}}
      values={{groupName: group.name}}
      isDestructive
      onClose={onClose}
      onSuccess={() => refreshMembership(group.id)}
    />
  );
}
