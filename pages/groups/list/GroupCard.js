import {ListCard} from '../../../components/lists/ListCard';
import {GroupRow} from './GroupRow';

/** Renders a group above those of its subgroups that the member is in. */
export function GroupCard({group}) {
  return (
    <ListCard>
      <GroupRow group={group} />
      {group.subgroups.map((subgroup) => (
        <GroupRow key={subgroup.id} group={subgroup} isNested />
      ))}
    </ListCard>
  );
}
