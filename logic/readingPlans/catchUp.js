import {addDays, DAYS_PER_WEEK} from '../calendar/dates';
import {estimateMinutes, MAX_DAY_LENGTH} from './pace';
import {listTracks} from './planKinds';
import {getProgress, listUnreadDays} from './progress';
import {decodeReading} from './ranges';
import {buildDays, listReadingDates} from './schedule';
import {listSentencesInRanges, sumLengths} from './sentences';

function getResumeDate(days, today) {
  const hasReadToday = days.some(({readDate}) => readDate === today);
  return hasReadToday ? addDays(today, 1) : today;
}

/** `move` needs one date per unread day; `spread` has those up to the current end date. */
function listNewDates({plan: {weekdays}, days, method, today}) {
  const unreadCount = listUnreadDays(days).length;
  const startDate = getResumeDate(days, today);
  const weekCount = Math.ceil(unreadCount / weekdays.length);
  const endDate =
    method === 'move'
      ? addDays(startDate, weekCount * DAYS_PER_WEEK)
      : getProgress(days).endDate;
  return listReadingDates({startDate, endDate, weekdays}).slice(0, unreadCount);
}

function listUnreadTracks({plan, days}) {
  const ranges = listUnreadDays(days).flatMap(({reading}) =>
    decodeReading(reading),
  );
  return listTracks(plan).map((bookIds) =>
    listSentencesInRanges(bookIds, ranges),
  );
}

/** Returns `{method, endDate, minutes}` for each method that the unread text fits. */
export function previewCatchUp({plan, days, today}) {
  const unreadLength = sumLengths(listUnreadTracks({plan, days}).flat());
  return ['move', 'spread'].flatMap((method) => {
    const dates = listNewDates({plan, days, method, today});
    const dayLength = unreadLength / dates.length;
    return method === 'move' || dayLength <= MAX_DAY_LENGTH
      ? {
          method,
          endDate: dates[dates.length - 1],
          minutes: estimateMinutes(dayLength),
        }
      : [];
  });
}

/**
 * Returns the changes that reschedule the unread days: `move` gives them new
 * dates, and `spread` splits their text again. Read days keep their text.
 */
export function buildCatchUpChanges(request) {
  const {days, method} = request;
  const dates = listNewDates(request);
  if (dates.length === 0) {
    return {};
  }
  const readDays = days
    .filter(({readDate}) => readDate)
    .map(({date, reading, readDate}) => ({
      date: readDate < date ? readDate : date,
      reading,
    }));
  const unreadDays =
    method === 'move'
      ? listUnreadDays(days).map(({reading}, index) => ({
          date: dates[index],
          reading,
        }))
      : buildDays(listUnreadTracks(request), dates);
  return {days: [...readDays, ...unreadDays]};
}
