import {MODERATOR_ROLES} from '@streamside/functions/domain/groups';

import {GroupGate} from '../GroupGate';
import {GroupSettings} from './GroupSettings';

export function GroupSettingsPage({route}) {
  return (
    <GroupGate groupId={route.params.groupId} roles={MODERATOR_ROLES}>
      {(group) => <GroupSettings group={group} />}
    </GroupGate>
  );
}
