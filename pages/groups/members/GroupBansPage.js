import {MODERATOR_ROLES} from '@streamside/functions/domain/groups';

import {GroupGate} from '../GroupGate';
import {BanList} from './BanList';

export function GroupBansPage({route}) {
  return (
    <GroupGate groupId={route.params.groupId} roles={MODERATOR_ROLES}>
      {(group) => <BanList group={group} />}
    </GroupGate>
  );
}
