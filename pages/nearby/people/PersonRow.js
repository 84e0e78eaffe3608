import {ListRow} from '../../../components/lists/ListRow';
import {describeLocation} from '../../../logic/nearby/presence';
import {MemberAvatar} from '../../media/MemberAvatar';

export function PersonRow({person, presence, onOpen}) {
  const {userId, displayName, avatarUrl, churchName} = person;

  return (
    <ListRow
      title={displayName}
      maxTitleLineCount={2}
      subtitle={[describeLocation(person, presence), churchName]
        .filter(Boolean)
        .join(' · ')}
      leading={
        <MemberAvatar
          name={displayName}
          storagePath={avatarUrl}
          seed={userId}
        />
      }
      onPress={() => onOpen(person)}
      testID="nearby.person"
    />
  );
}
