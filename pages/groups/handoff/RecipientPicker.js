import {useNavigation} from '@react-navigation/native';
import {HANDOFF_DURATION_DAYS} from '@streamside/functions/domain/groups';

import {Page} from '../../../components/layout/Page';
import {SectionedList} from '../../../components/lists/SectionedList';
import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {useDisplayName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {InviteSheet} from '../invite/InviteSheet';
import {useMemberSections} from '../members/useMemberSections';

export function RecipientPicker({group}) {
  const navigation = useNavigation();
  const {query, sections} = useMemberSections({
    groupId: group.id,
    roles: ['cohost', 'member'],
  });
  const popup = usePopup();
  const invitePopup = usePopup();
  const name = useDisplayName(popup.value);

  return (
    <Page
      title={translate('groups.handoff.title')}
      subtitle={group.name}
      isScrollable={false}
      testID="groupHandoff.page">
      <SectionedList
        sections={sections}
        getKey={({userId}) => userId}
        renderRow={({userId}) => (
          <MemberRow userId={userId} onPress={() => popup.open(userId)} />
        )}
        ListEmptyComponent={
          <LiveQueryGate query={query}>
            <EmptyState
              icon="account-switch-outline"
              title={translate('groups.handoff.emptyTitle')}
              message={translate('groups.handoff.emptyMessage')}
              actionLabel={translate('groups.invite.title')}
              onAction={() => invitePopup.open()}
            />
          </LiveQueryGate>
        }
      />
      {popup.isOpen && (
        <FunctionConfirmationSheet
          feature="groups"
          functionName="offerHandoff"
          input={{groupId: group.id, memberId: popup.value}}
          values={{name, dayCount: HANDOFF_DURATION_DAYS}}
          onClose={popup.close}
          onSuccess={navigation.goBack}
        />
      )}
      {invitePopup.isOpen && (
        <InviteSheet group={group} onClose={invitePopup.close} />
      )}
    </Page>
  );
}
