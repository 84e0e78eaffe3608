import {DAYS_PER_WEEK, getWeekday, listDates} from '../calendar/dates';
import {encodeReading, joinRanges} from './ranges';
import {splitSentences} from './splitSentences';

export function listReadingDates({startDate, endDate, weekdays}) {
  const startWeekday = getWeekday(startDate);
  return listDates(startDate, endDate).filter((_, index) =>
    weekdays.includes((startWeekday + index) % DAYS_PER_WEEK),
  );
}

/**
 * Returns `{date, reading}` for `dates`. `tracks` are lists of sentences that
 * are read side by side, so each day has a part of every track.
 */
export function buildDays(tracks, dates) {
  const days = [];
  for (const track of tracks) {
    splitSentences(track, dates.length).forEach((group, index) => {
      const reading = encodeReading(joinRanges(group));
      days[index] = {
        date: dates[index],
        reading: days[index] ? `${days[index].reading},${reading}` : reading,
      };
    });
  }
  return days;
}
