import {useTimeZone, useToday} from '../../data/localTime';
import {useFormatInstant} from '../../data/useFormatInstant';
import {addDays} from '../../logic/calendar/dates';
import {getLocalDate, getLocalTime} from '../../logic/calendar/timeZones';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';

/** Returns formatters of an instant in the member's time zone. */
export function useMessageTimes() {
  const timeZone = useTimeZone();
  const today = useToday();
  const formatters = useFormatters();
  const formatInstant = useFormatInstant();

  function formatTime(instant) {
    return formatters.formatTime(getLocalTime(instant, timeZone));
  }

  function formatDay(instant) {
    const date = getLocalDate(instant, timeZone);
    if (date === today) {
      return translate('chat.today');
    }
    return date === addDays(today, -1)
      ? translate('chat.yesterday')
      : formatInstant(instant);
  }

  function formatTimeOrDay(instant) {
    return getLocalDate(instant, timeZone) === today
      ? formatTime(instant)
      : formatDay(instant);
  }

  return {formatTime, formatDay, formatTimeOrDay};
}
