import {useTimeZone, useToday} from '../../data/localTime';
import {getYear} from '../../logic/calendar/dates';
import {getLocalDate} from '../../logic/calendar/timeZones';
import {useFormatters} from '../../services/useFormatters';

/** Returns a function from an instant to its local date, with the year unless it is the current one. */
export function useFormatInstant() {
  const timeZone = useTimeZone();
  const today = useToday();
  const {formatDate} = useFormatters();

  return (instant) => {
    const date = getLocalDate(instant, timeZone);
    return formatDate(
      date,
      getYear(date) === getYear(today) ? 'monthDay' : 'long',
    );
  };
}
