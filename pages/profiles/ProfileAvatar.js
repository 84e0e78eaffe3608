import {useProfile} from '../../data/profiles';
import {MemberAvatar} from '../media/MemberAvatar';

export function ProfileAvatar({userId, size}) {
  const {data: profile} = useProfile(userId);
  return (
    <MemberAvatar
      name={profile?.displayName}
      storagePath={profile?.avatarUrl}
      seed={userId}
      size={size}
    />
  );
}
