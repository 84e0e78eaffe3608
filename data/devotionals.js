import {createSchedule, findDevotional} from '../logic/devotionals/schedule';
import {useToday} from './localTime';
import {useRecords} from './sync/storeHooks';

export function useDevotionalSchedule() {
  return useRecords('devotionals', {select: createSchedule});
}

/** Returns the devotional of `date`: undefined during the read, null if none can be shown. */
export function useDevotional(date) {
  const today = useToday();
  const {data: schedule} = useDevotionalSchedule();
  return schedule && findDevotional(schedule, {date, today});
}
