import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {translate} from '../../../logic/localization/translate';

const ANY_GROUP = 'any-group';

export function GroupFilter({groups, groupId = ANY_GROUP, onChange}) {
  if (groups.length === 0) {
    return null;
  }
  return (
    <ChipGroup
      aria-label={translate('nearby.filters.group')}
      options={[
        {value: ANY_GROUP, label: translate('nearby.filters.anyGroup')},
        ...groups.map(({id, name}) => ({value: id, label: name})),
      ]}
      value={groupId}
      onChange={(value) => onChange(value === ANY_GROUP ? null : value)}
      isScrollable
      testID="nearby.groupFilter"
    />
  );
}
