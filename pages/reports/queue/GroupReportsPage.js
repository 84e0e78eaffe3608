import {MODERATOR_ROLES} from '@streamside/functions/domain/groups';

import {GroupGate} from '../../groups/GroupGate';
import {ReportQueue} from './ReportQueue';

export function GroupReportsPage({route: {params}}) {
  return (
    <GroupGate groupId={params.groupId} roles={MODERATOR_ROLES}>
      {(group) => <ReportQueue group={group} />}
    </GroupGate>
  );
}
