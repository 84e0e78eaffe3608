import {useUserField} from '../../data/users';
import {MemberAvatar} from './MemberAvatar';

export function OwnAvatar({size}) {
  const displayName = useUserField('displayName');
  const storagePath = useUserField('avatarUrl');
  return (
    <MemberAvatar name={displayName} storagePath={storagePath} size={size} />
  );
}
