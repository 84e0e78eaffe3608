import {usePopup} from '../../../components/popups/usePopup';
import {Notice} from '../../../components/states/Notice';
import {translate} from '../../../logic/localization/translate';
import {InviteSheet} from '../invite/InviteSheet';

export function FirstInviteNotice({group}) {
  const popup = usePopup();

  return (
    <>
      <Notice
        tone="info"
        icon="account-plus-outline"
        title={translate('groups.invite.firstTitle')}
        message={translate('groups.invite.firstMessage')}
        actionLabel={translate('groups.invite.firstAction')}
        onAction={popup.open}
      />
      {popup.isOpen && <InviteSheet group={group} onClose={popup.close} />}
    </>
  );
}
