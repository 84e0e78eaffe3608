import {
  canRemoveMember,
  isModerator,
} from '@streamside/functions/domain/groups';

import {IconButton} from '../../../components/buttons/IconButton';
import {Page} from '../../../components/layout/Page';
import {SectionedList} from '../../../components/lists/SectionedList';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {InviteSheet} from '../invite/InviteSheet';
import {GroupMemberRow} from './GroupMemberRow';
import {MemberMenu} from './MemberMenu';
import {useMemberSections} from './useMemberSections';

export function MemberList({group}) {
  const {query, sections} = useMemberSections({
    groupId: group.id,
    includesHidden: isModerator(group.role),
  });
  const invitePopup = usePopup();
  const menuPopup = usePopup();

  return (
    <Page
      title={translate('groups.members.title')}
      subtitle={group.name}
      actions={
        <IconButton
          icon="account-plus-outline"
          label={translate('groups.invite.title')}
          onPress={() => invitePopup.open()}
        />
      }
      isScrollable={false}
      testID="groupMembers.page">
      <SectionedList
        sections={sections}
        getKey={({userId}) => userId}
        renderRow={(member) => (
          <GroupMemberRow
            userId={member.userId}
            groupId={group.id}
            isManageable={canRemoveMember(group.role, member.role)}
            onManage={() => menuPopup.open(member)}
          />
        )}
        ListEmptyComponent={<LiveQueryGate query={query} />}
      />
      <MemberMenu group={group} popup={menuPopup} />
      {invitePopup.isOpen && (
        <InviteSheet group={group} onClose={invitePopup.close} />
      )}
    </Page>
  );
}
