import {getLocalDate} from '../logic/calendar/timeZones';
import {getDateStyle} from '../logic/localization/formatters';
import {useFormatters} from '../services/useFormatters';
import {useTimeZone, useToday} from './localTime';

/** Returns a function from an instant to its local date, with the year unless it is the current one. */
export function useFormatInstant() {
  const timeZone = useTimeZone();
  const today = useToday();
  const {formatDate} = useFormatters();

  return (instant) => {
    const date = getLocalDate(instant, timeZone);
    return formatDate(date, getDateStyle({date, today, style: 'monthDay'}));
  };
}
