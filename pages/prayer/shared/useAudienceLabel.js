import {
  isSharedRequest,
  listAudienceIds,
} from '@streamside/functions/domain/prayerRequests';

import {usePrayerSummary} from '../../../data/sharedPrayers';
import {translate} from '../../../logic/localization/translate';
import {useGroupNames} from './useGroupNames';

/** Describes whom the member's own `request` is shared with; empty for nobody. */
export function useAudienceLabel(request) {
  const {removedGroupIds} = usePrayerSummary(request.id);
  const names = useGroupNames(
    listAudienceIds(request, 'groups').filter(
      (id) => !removedGroupIds.includes(id),
    ),
  );
  const friendCount = listAudienceIds(request, 'friends').length;

  if (!isSharedRequest(request)) {
    return '';
  }
  if (friendCount > 0) {
    return translate('sharedPrayer.audience.friends', {count: friendCount});
  }
  return names && translate('sharedPrayer.audience.groups', {names});
}
