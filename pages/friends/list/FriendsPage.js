import {IconButton} from '../../../components/buttons/IconButton';
import {Page} from '../../../components/layout/Page';
import {translate} from '../../../logic/localization/translate';
import {ProfileGate} from '../../profiles/ProfileGate';
import {FriendList} from './FriendList';

export function FriendsPage({navigation}) {
  const openSearch = () => navigation.navigate('PeopleSearch');

  return (
    <ProfileGate>
      <Page
        title={translate('friends.title')}
        isScrollable={false}
        actions={
          <IconButton
            icon="account-plus-outline"
            label={translate('friends.search.title')}
            onPress={openSearch}
            testID="friends.searchButton"
          />
        }
        testID="friends.page">
        <FriendList onFindPeople={openSearch} />
      </Page>
    </ProfileGate>
  );
}
