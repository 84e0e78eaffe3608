import {IconButton} from '../../../components/buttons/IconButton';
import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/states/EmptyState';
import {useSubgroups} from '../../../data/groups';
import {sortGroupsByName} from '../../../logic/groups/groupLists';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {GroupLimitPrompt} from '../GroupLimitPrompt';
import {useGroupCreation} from '../useGroupCreation';
import {SubgroupCard} from './SubgroupCard';

export function SubgroupList({group}) {
  const query = useSubgroups(group.id);
  const {startCreation, limitPopup} = useGroupCreation(group.id);
  const isHost = group.role === 'host';
  const createLabel = translate('groups.subgroups.create');

  return (
    <Page
      title={translate('groups.subgroups.title')}
      subtitle={group.name}
      actions={
        isHost && (
          <IconButton
            icon="plus"
            label={createLabel}
            onPress={startCreation}
            testID="subgroups.createButton"
          />
        )
      }
      isScrollable={false}
      testID="subgroups.page">
      <VirtualList
        data={sortGroupsByName(query.data ?? [])}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <SubgroupCard subgroup={item} />}
        ListEmptyComponent={
          <LiveQueryGate query={query}>
            <EmptyState
              icon="file-tree-outline"
              color="fasting"
              title={translate('groups.subgroups.emptyTitle')}
              message={translate(
                isHost
                  ? 'groups.subgroups.emptyHostMessage'
                  : 'groups.subgroups.emptyMessage',
              )}
              actionLabel={createLabel}
              onAction={isHost ? startCreation : undefined}
            />
          </LiveQueryGate>
        }
      />
      <GroupLimitPrompt popup={limitPopup} />
    </Page>
  );
}
