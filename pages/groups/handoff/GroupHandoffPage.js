import {GroupGate} from '../GroupGate';
import {RecipientPicker} from './RecipientPicker';

export function GroupHandoffPage({route}) {
  return (
    <GroupGate groupId={route.params.groupId} roles={['host']}>
      {(group) => <RecipientPicker group={group} />}
    </GroupGate>
  );
}
