import {useBlockedUserIds, useHiddenUserIds} from '../../../data/blocks';
import {useProfile} from '../../../data/profiles';
import {useSession} from '../../../data/session/SessionContext';
import {ProfileGate} from '../ProfileGate';
import {MissingProfile} from './MissingProfile';
import {OtherProfile} from './OtherProfile';
import {OwnProfile} from './OwnProfile';

export function ProfileView({userId}) {
  const {userId: ownId} = useSession();
  const profileQuery = useProfile(userId);
  const isHidden = useHiddenUserIds().has(userId);
  const isBlocked = useBlockedUserIds().includes(userId);

  if (userId === ownId) {
    return (
      <ProfileGate>
        <OwnProfile userId={userId} profile={profileQuery.data} />
      </ProfileGate>
    );
  }
  if (!profileQuery.data || (isHidden && !isBlocked)) {
    return <MissingProfile query={profileQuery} />;
  }
  return (
    <OtherProfile
      userId={userId}
      profile={profileQuery.data}
      isBlocked={isBlocked}
    />
  );
}
