import {getCheckRowProps} from '../../../components/lists/getCheckRowProps';
import {PagedListCard} from '../../../components/lists/PagedListCard';
import {Notice} from '../../../components/states/Notice';
import {useFriends} from '../../../data/friends';
import {useSortedByName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {LiveQueryGate} from '../../sync/LiveQueryGate';

export function FriendChecklist({selectedIds, onChange}) {
  const query = useFriends();
  const friends = useSortedByName(query.data ?? []);

  return (
    <LiveQueryGate
      query={query}
      offlineMessage={translate('sharedPrayer.editor.friendsOffline')}>
      {friends.length > 0 ? (
        <PagedListCard
          items={friends}
          renderItem={({userId}) => (
            <MemberRow
              key={userId}
              userId={userId}
              {...getCheckRowProps({id: userId, selectedIds, onChange})}
            />
          )}
        />
      ) : (
        <Notice
          tone="info"
          message={translate('sharedPrayer.editor.noFriends')}
        />
      )}
    </LiveQueryGate>
  );
}
