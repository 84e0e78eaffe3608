import {useTimeZone, useToday} from '../../data/localTime';
import {usePrayerCommit} from '../../data/prayerCommits';
import {useFormatInstant} from '../../data/useFormatInstant';
import {countDaysBetween} from '../../logic/calendar/dates';
import {getLocalDate, getLocalTime} from '../../logic/calendar/timeZones';
import {translate} from '../../logic/localization/translate';
import {isActiveCommit} from '../../logic/prayer/sharedRequests';
import {useFormatters} from '../../services/useFormatters';

const CAPTION_KEYS_BY_DAY_COUNT = {0: 'today', 1: 'yesterday'};

/** Describes when the member last prayed for `request`. `caption` is empty while it loads. */
export function useLastPrayed(request) {
  const {data: commit, isPending} = usePrayerCommit(request);
  const timeZone = useTimeZone();
  const today = useToday();
  const {formatTime} = useFormatters();
  const formatInstant = useFormatInstant();

  if (!isActiveCommit(commit)) {
    const date = formatInstant(request.createdAt);
    const caption = isPending
      ? ''
      : translate('prayer.lastPrayed.never', {date});
    return {hasPrayed: false, hasPrayedToday: false, caption};
  }
  const {lastPrayedAt} = commit;
  const dayCount = countDaysBetween(
    getLocalDate(lastPrayedAt, timeZone),
    today,
  );
  const captionKey = CAPTION_KEYS_BY_DAY_COUNT[dayCount] ?? 'earlier';
  return {
    hasPrayed: true,
    hasPrayedToday: dayCount === 0,
    caption: translate(`prayer.lastPrayed.${captionKey}`, {
      date: formatInstant(lastPrayedAt),
      time: formatTime(getLocalTime(lastPrayedAt, timeZone)),
    }),
  };
}
