import {SectionHeader} from '../../../components/text/SectionHeader';
import {useMyGroups} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {HostedGroupCard} from './HostedGroupCard';

/** Lists the top-level groups that the member hosts; subgroups follow their parent. */
export function HostedGroups() {
  const {data: groups = []} = useMyGroups();
  const hostedGroups = groups.filter(
    ({role, parentId}) => role === 'host' && !parentId,
  );

  if (hostedGroups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translate('ownData.deletion.groups.title')} />
      {hostedGroups.map((group) => (
        <HostedGroupCard key={group.id} group={group} />
      ))}
    </>
  );
}
