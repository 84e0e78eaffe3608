import {z} from 'zod';

import {listUnreadDays} from './progress';

const ERROR_KEY = 'readingPlans.markEarlier.invalid';

export function createMarkEarlierSchema({min, max}) {
  return z.object({
    dayNumber: z.coerce
      .number(ERROR_KEY)
      .int(ERROR_KEY)
      .min(min, ERROR_KEY)
      .max(max, ERROR_KEY),
  });
}

/** Returns the number of the last unread day before `today`, or else of the first unread day. */
export function suggestDayNumber(days, today) {
  const unreadDays = listUnreadDays(days);
  return (unreadDays.findLast(({date}) => date < today) ?? unreadDays[0])
    .number;
}

/**
 * Returns the `readDates` entries of the unread days through `dayNumber`. A past
 * day gets its own date, so that it does not count as today's reading.
 */
export function buildEarlierReadDates({days, dayNumber, today}) {
  return Object.fromEntries(
    listUnreadDays(days)
      .filter(({number}) => number <= dayNumber)
      .map(({id, date}) => [id, date < today ? date : today]),
  );
}
