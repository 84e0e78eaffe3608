import {getPairId} from '@streamside/functions/domain/friends';

import {Page} from '../../../components/layout/Page';
import {SectionedList} from '../../../components/lists/SectionedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {useFriends} from '../../../data/friends';
import {useSortedByName} from '../../../data/profiles';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {LiveQueryGate} from '../../sync/LiveQueryGate';

export function NewMessagePage({navigation}) {
  const {userId} = useSession();
  const query = useFriends();
  const friends = useSortedByName(query.data ?? []);

  return (
    <Page
      title={translate('chat.list.new')}
      isScrollable={false}
      testID="newMessage.page">
      <SectionedList
        sections={[{items: friends}]}
        getKey={(friend) => friend.userId}
        renderRow={(friend) => (
          <MemberRow
            userId={friend.userId}
            onPress={() =>
              navigation.replace('Chat', {
                conversationId: getPairId(userId, friend.userId),
              })
            }
          />
        )}
        ListEmptyComponent={
          <LiveQueryGate query={query}>
            <EmptyState
              icon="account-plus-outline"
              title={translate('chat.list.noFriendsTitle')}
              message={translate('chat.list.noFriendsMessage')}
              actionLabel={translate('chat.list.findFriends')}
              onAction={() => navigation.navigate('PeopleSearch')}
            />
          </LiveQueryGate>
        }
      />
    </Page>
  );
}
