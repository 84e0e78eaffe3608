import {IconButton} from '../../../components/buttons/IconButton';
import {Page} from '../../../components/layout/Page';
import {LinkRow} from '../../../components/lists/LinkRow';
import {ListCard} from '../../../components/lists/ListCard';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {useMyGroups} from '../../../data/groups';
import {nestSubgroups} from '../../../logic/groups/groupLists';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {GroupLimitPrompt} from '../GroupLimitPrompt';
import {useGroupCreation} from '../useGroupCreation';
import {GroupCard} from './GroupCard';
import {NoGroupsState} from './NoGroupsState';

export function GroupsPage() {
  const {data: groups} = useMyGroups({select: nestSubgroups});
  const {startCreation, limitPopup} = useGroupCreation();

  return (
    <Page
      title={translate('groups.title')}
      isTabRoot
      actions={
        <IconButton
          icon="plus"
          label={translate('groups.list.create')}
          onPress={startCreation}
          testID="groups.createButton"
        />
      }
      testID="groups.page">
      <OfflineBanner message={translate('groups.offline')} />
      {groups?.length === 0 && (
        <FirstPullGate collection="groupMemberships">
          <NoGroupsState onCreate={startCreation} />
        </FirstPullGate>
      )}
      {groups?.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      {groups?.length > 0 && (
        <ListCard>
          <LinkRow
            routeName="JoinGroup"
            icon="ticket-confirmation-outline"
            title={translate('groups.list.join')}
          />
        </ListCard>
      )}
      <GroupLimitPrompt popup={limitPopup} />
    </Page>
  );
}
