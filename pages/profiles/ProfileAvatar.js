import {useProfile} from '../../data/profiles';
import {useSession} from '../../data/session/SessionContext';
import {MemberAvatar} from '../media/MemberAvatar';

export function ProfileAvatar({userId, size}) {
  const {data: profile} = useProfile(userId);
  // The member's own avatar keeps the tint that it has in OwnAvatar.
  const seed = userId === useSession().userId ? undefined : userId;
  return (
    <MemberAvatar
      name={profile?.displayName}
      storagePath={profile?.avatarUrl}
      seed={seed}
      size={size}
    />
  );
}
