import {HANDOFF_DURATION_DAYS} from '@streamside/functions/domain/groups';

import {Notice} from '../../../components/states/Notice';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useMyGroups} from '../../../data/groups';
import {useUserField} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {HostedGroupCard} from './HostedGroupCard';

/** Lists the top-level groups that the member hosts; subgroups follow their parent. */
export function HostedGroups() {
  const {data: groups = []} = useMyGroups();
  const isSuspended = useUserField('isSuspended');
  const hostedGroups = groups.filter(
    ({role, parentId}) => role === 'host' && !parentId,
  );

  if (hostedGroups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translate('ownData.deletion.groups.title')} />
      {isSuspended ? (
        <Notice
          icon="account-group-outline"
          message={translate('ownData.deletion.groups.suspended', {
            dayCount: HANDOFF_DURATION_DAYS,
          })}
        />
      ) : (
        hostedGroups.map((group) => (
          <HostedGroupCard key={group.id} group={group} />
        ))
      )}
    </>
  );
}
