import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';

import {useTimeZone} from '../../data/localTime';
import {addDays} from '../../logic/calendar/dates';
import {getLocalDate} from '../../logic/calendar/timeZones';

/** Returns the member's date until which the deleted `record` can be restored. */
export function useRetentionEndDate(record) {
  const deletionDate = getLocalDate(record.deletedAt, useTimeZone());
  return addDays(deletionDate, DELETED_RETENTION_DAYS);
}
