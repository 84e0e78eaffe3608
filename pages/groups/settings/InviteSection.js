import {formatInviteCode} from '@streamside/functions/domain/inviteCodes';

import {ListRow} from '../../../components/lists/ListRow';
import {ListSection} from '../../../components/lists/ListSection';
import {usePopup} from '../../../components/popups/usePopup';
import {useGroup} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {InviteSheet} from '../invite/InviteSheet';

export function InviteSection({group}) {
  const inviteCode = useGroup(group.id).data?.inviteCode;
  const invitePopup = usePopup();
  const replacementPopup = usePopup();

  return (
    <>
      <ListSection title={translate('groups.settings.invitations')}>
        <ListRow
          icon="qrcode"
          title={translate('groups.invite.code')}
          value={inviteCode && formatInviteCode(inviteCode)}
          onPress={() => invitePopup.open()}
          testID="groupSettings.inviteCode"
        />
        {group.role === 'host' && (
          <ListRow
            icon="autorenew"
            title={translate('groups.replaceInviteCode.confirm')}
            hasChevron={false}
            onPress={() => replacementPopup.open()}
          />
        )}
      </ListSection>
      {invitePopup.isOpen && (
        <InviteSheet group={group} onClose={invitePopup.close} />
      )}
      {replacementPopup.isOpen && (
        <FunctionConfirmationSheet
          feature="groups"
          functionName="replaceInviteCode"
          input={{groupId: group.id}}
          onClose={replacementPopup.close}
        />
      )}
    </>
  );
}
