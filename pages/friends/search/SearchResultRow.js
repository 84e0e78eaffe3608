import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../../components/lists/ListRow';
import {translate} from '../../../logic/localization/translate';
import {MemberAvatar} from '../../media/MemberAvatar';

export function SearchResultRow({
  person: {userId, displayName, handle, avatarUrl},
}) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={
        <MemberAvatar
          name={displayName}
          storagePath={avatarUrl}
          seed={userId}
        />
      }
      title={displayName}
      subtitle={translate('profiles.handle', {handle})}
      onPress={() => navigation.navigate('Profile', {userId})}
      testID="peopleSearch.result"
    />
  );
}
