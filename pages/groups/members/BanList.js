import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {SectionedList} from '../../../components/lists/SectionedList';
import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {useGroupBans} from '../../../data/groupMembers';
import {useDisplayName, useSortedByName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {LiveQueryGate} from '../../sync/LiveQueryGate';

export function BanList({group}) {
  const query = useGroupBans(group.id);
  const bans = useSortedByName(query.data ?? []);
  const popup = usePopup();
  const name = useDisplayName(popup.value);

  return (
    <Page
      title={translate('groups.bans.title')}
      subtitle={group.name}
      isScrollable={false}
      testID="groupBans.page">
      <SectionedList
        sections={[{items: bans}]}
        getKey={({userId}) => userId}
        renderRow={({userId}) => (
          <MemberRow
            userId={userId}
            trailing={
              <Button
                label={translate('groups.unbanMember.confirm')}
                variant="text"
                isCompact
                onPress={() => popup.open(userId)}
              />
            }
          />
        )}
        ListEmptyComponent={
          <LiveQueryGate query={query}>
            <EmptyState
              icon="account-check-outline"
              title={translate('groups.bans.emptyTitle')}
              message={translate('groups.bans.emptyMessage')}
            />
          </LiveQueryGate>
        }
      />
      {popup.isOpen && (
        <FunctionConfirmationSheet
          feature="groups"
          functionName="unbanMember"
          input={{groupId: group.id, memberId: popup.value}}
          values={{name}}
          onClose={popup.close}
        />
      )}
    </Page>
  );
}
