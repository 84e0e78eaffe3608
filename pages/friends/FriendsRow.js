import {LinkRow} from '../../components/lists/LinkRow';
import {useFriendRequests} from '../../data/friends';
import {translate} from '../../logic/localization/translate';

export function FriendsRow() {
  const {data: requests = []} = useFriendRequests();
  const count = requests.filter(({state}) => state === 'received').length;

  return (
    <LinkRow
      routeName="Friends"
      icon="account-heart-outline"
      title={translate('friends.title')}
      value={count > 0 ? translate('friends.requestCount', {count}) : undefined}
      testID="more.friends"
    />
  );
}
