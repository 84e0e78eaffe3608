import {useRefreshMembership} from '../../data/groups';
import {FunctionConfirmationSheet} from '../sync/FunctionConfirmationSheet';

export function CloseGroupSheet({group, onClose}) {
  const {mutate: refreshMembership} = useRefreshMembership();

  return (
    <FunctionConfirmationSheet
      feature="groups"
      functionName="closeGroup"
      input={{groupId: group.id}}
      values={{groupName: group.name}}
      isDestructive
      onClose={onClose}
      onSuccess={() => refreshMembership(group.id)}
    />
  );
}
