import {useNavigation} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {RequestPendingMarker} from '../RequestPendingMarker';
import {useLastPrayed} from '../useLastPrayed';

export function ArchivedRequestRow({request}) {
  const navigation = useNavigation();
  const {caption} = useLastPrayed(request);

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="archive-outline" />}
        title={request.title}
        hasLinkedTitle
        subtitle={caption}
        onPress={() =>
          navigation.navigate('PrayerDetail', {requestId: request.id})
        }
        testID={`prayerArchive.request.${request.id}`}>
        <RequestPendingMarker request={request} />
      </ListRow>
    </ListCard>
  );
}
