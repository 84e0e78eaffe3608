import {IconButton} from '../../../components/buttons/IconButton';
import {useDisplayName, useProfile} from '../../../data/profiles';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';

export function GroupMemberRow({userId, groupId, isManageable, onManage}) {
  const {userId: ownId} = useSession();
  const {data: profile} = useProfile(userId);
  const name = useDisplayName(userId);

  return (
    <MemberRow
      userId={userId}
      groupId={groupId}
      subtitle={
        profile?.handle &&
        translate('profiles.handle', {handle: profile.handle})
      }
      value={userId === ownId ? translate('groups.members.you') : undefined}
      trailing={
        isManageable && (
          <IconButton
            icon="dots-horizontal"
            color="onSurfaceVariant"
            label={translate('groups.members.manage', {name})}
            onPress={onManage}
          />
        )
      }
      testID={`groupMembers.row.${userId}`}
    />
  );
}
