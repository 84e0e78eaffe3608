import {useTimeZone, useToday} from '../../data/localTime';
import {getLocalDate} from '../../logic/calendar/timeZones';
import {getDateStyle} from '../../logic/localization/formatters';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';

/** Returns formatters for a result's `takenAt`, in the member's time zone. */
export function useResultDates() {
  const timeZone = useTimeZone();
  const today = useToday();
  const {formatDate} = useFormatters();

  /** Without `style`, only a date outside the current year includes its year. */
  function formatResultDate(takenAt, style) {
    const date = getLocalDate(takenAt, timeZone);
    const defaultStyle = getDateStyle({date, today, style: 'monthDay'});
    return formatDate(date, style ?? defaultStyle);
  }

  function formatRelativeDate(takenAt) {
    return getLocalDate(takenAt, timeZone) === today
      ? translate('snapshot.today')
      : formatResultDate(takenAt);
  }

  return {formatResultDate, formatRelativeDate};
}
