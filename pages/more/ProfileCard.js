import {LinkRow} from '../../components/lists/LinkRow';
import {ListCard} from '../../components/lists/ListCard';
import {Avatar} from '../../components/media/Avatar';
import {useSession} from '../../data/session/SessionContext';
import {useUserField} from '../../data/users';

export function ProfileCard() {
  const {email} = useSession();
  const displayName = useUserField('displayName');

  return (
    <ListCard>
      <LinkRow
        routeName="Settings"
        leading={<Avatar name={displayName} size={56} />}
        title={displayName}
        subtitle={email}
        testID="more.profile"
      />
    </ListCard>
  );
}
