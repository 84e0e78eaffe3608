import {useSession} from '../../../data/session/SessionContext';
import {useSharedRequests} from '../../../data/sharedPrayers';
import {GroupGate} from '../../groups/GroupGate';
import {PrayerDetailPage} from '../detail/PrayerDetailPage';
import {GroupPrayerDetail} from './GroupPrayerDetail';
import {SharedPrayerDetail} from './SharedPrayerDetail';

/** With `groupId`, shows the request as that group sees it; otherwise across all of the member's audiences. */
export function SharedPrayerPage({navigation, route}) {
  const {groupId, ownerId, requestId} = route.params;
  const {userId} = useSession();
  const requests = useSharedRequests();

  if (ownerId === userId) {
    return <PrayerDetailPage navigation={navigation} route={route} />;
  }
  if (groupId) {
    return (
      <GroupGate groupId={groupId}>
        {(group) => (
          <GroupPrayerDetail
            group={group}
            ownerId={ownerId}
            requestId={requestId}
          />
        )}
      </GroupGate>
    );
  }
  return (
    <SharedPrayerDetail
      requests={requests}
      ownerId={ownerId}
      requestId={requestId}
    />
  );
}
