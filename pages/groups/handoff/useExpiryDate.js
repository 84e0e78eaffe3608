import {getHandoffExpiry} from '@streamside/functions/domain/groups';

import {useTimeZone} from '../../../data/localTime';
import {getLocalDate} from '../../../logic/calendar/timeZones';
import {useFormatters} from '../../../services/useFormatters';

/** Returns the formatted local date on which `handoff` expires. */
export function useExpiryDate(handoff) {
  const timeZone = useTimeZone();
  const {formatDate} = useFormatters();
  return formatDate(
    getLocalDate(getHandoffExpiry(handoff), timeZone),
    'monthDay',
  );
}
