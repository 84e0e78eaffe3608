import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../components/lists/ListRow';
import {useDisplayName} from '../../data/profiles';
import {translate} from '../../logic/localization/translate';
import {ProfileAvatar} from './ProfileAvatar';

/** Renders a `ListRow` with a member's photo and name, which opens their profile card. A report from there goes to `groupId`, if given. */
export function MemberRow({userId, groupId, ...rowProps}) {
  const navigation = useNavigation();
  const name = useDisplayName(userId);

  return (
    <ListRow
      leading={<ProfileAvatar userId={userId} />}
      title={name}
      maxTitleLineCount={2}
      aria-label={name === '' ? translate('common.loading') : undefined}
      onPress={() => navigation.navigate('Profile', {userId, groupId})}
      {...rowProps}
    />
  );
}
