import {useNavigation} from '@react-navigation/native';
import {isModerator} from '@streamside/functions/domain/groups';

import {IconButton} from '../../../components/buttons/IconButton';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {InviteSheet} from '../invite/InviteSheet';
import {LeaveGroupSheet} from '../LeaveGroupSheet';

export function GroupActions({group}) {
  const navigation = useNavigation();
  const invitePopup = usePopup();
  const leavePopup = usePopup();

  return (
    <>
      <IconButton
        icon="account-plus-outline"
        label={translate('groups.invite.title')}
        onPress={() => invitePopup.open()}
        testID="groupHome.inviteButton"
      />
      {isModerator(group.role) ? (
        <IconButton
          icon="cog-outline"
          label={translate('groups.settings.title')}
          onPress={() =>
            navigation.navigate('GroupSettings', {groupId: group.id})
          }
        />
      ) : (
        <IconButton
          icon="logout"
          label={translate('groups.settings.leave')}
          onPress={() => leavePopup.open()}
        />
      )}
      {invitePopup.isOpen && (
        <InviteSheet group={group} onClose={invitePopup.close} />
      )}
      {leavePopup.isOpen && (
        <LeaveGroupSheet group={group} onClose={leavePopup.close} />
      )}
    </>
  );
}
