import {useGroupRequests} from '../../../data/sharedPrayers';
import {SharedPrayerDetail} from './SharedPrayerDetail';

export function GroupPrayerDetail({group, ...detailProps}) {
  return (
    <SharedPrayerDetail requests={useGroupRequests(group)} {...detailProps} />
  );
}
