import {useNavigation} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {Notice} from '../../../components/states/Notice';
import {usePrayerSummary} from '../../../data/sharedPrayers';
import {translate} from '../../../logic/localization/translate';
import {PrayingList} from './PrayingList';
import {useAudienceLabel} from './useAudienceLabel';
import {useGroupNames} from './useGroupNames';

/** Renders who can see one of the member's own requests, and who is praying for it. */
export function RequestSharing({request}) {
  const navigation = useNavigation();
  const {prayingIds, removedGroupIds} = usePrayerSummary(request.id);
  const audience = useAudienceLabel(request);
  const removedNames = useGroupNames(removedGroupIds);
  const params = {requestId: request.id};

  return (
    <>
      <ListCard>
        <ListRow
          icon={audience ? 'account-multiple-outline' : 'lock-outline'}
          title={audience || translate('sharedPrayer.audience.private')}
          subtitle={translate('sharedPrayer.audience.change')}
          onPress={() => navigation.navigate('PrayerEditor', params)}
          testID="prayerDetail.audienceRow"
        />
        {request.status === 'answered' && (
          <ListRow
            icon="white-balance-sunny"
            title={translate('activity.shareAnswer')}
            subtitle={translate('activity.shareHint')}
            onPress={() => navigation.navigate('ActivityEditor', params)}
            testID="prayerDetail.shareAnswerRow"
          />
        )}
      </ListCard>
      {Boolean(removedNames) && (
        <Notice
          tone="info"
          message={translate('sharedPrayer.audience.removed', {
            names: removedNames,
          })}
        />
      )}
      {Boolean(audience) && (
        <PrayingList request={request} prayingIds={prayingIds} />
      )}
    </>
  );
}
