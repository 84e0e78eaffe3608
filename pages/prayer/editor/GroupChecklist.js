import {getCheckRowProps} from '../../../components/lists/getCheckRowProps';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedListCard} from '../../../components/lists/PagedListCard';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {Notice} from '../../../components/states/Notice';
import {useMyGroups} from '../../../data/groups';
import {sortGroupsByName} from '../../../logic/groups/groupLists';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';

export function GroupChecklist({selectedIds, onChange}) {
  const {data: groups} = useMyGroups({select: sortGroupsByName});

  if (!groups) {
    return null;
  }
  if (groups.length === 0) {
    return (
      <FirstPullGate collection="groupMemberships">
        <Notice
          tone="info"
          message={translate('sharedPrayer.editor.noGroups')}
        />
      </FirstPullGate>
    );
  }
  return (
    <PagedListCard
      items={groups}
      renderItem={({id, name}) => (
        <ListRow
          key={id}
          leading={<LandscapeTile seed={id} size={40} />}
          title={name}
          {...getCheckRowProps({id, selectedIds, onChange})}
        />
      )}
    />
  );
}
