import {useToday} from '../../data/localTime';
import {countDaysBetween} from '../../logic/calendar/dates';
import {getDateStyle} from '../../logic/localization/formatters';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';

const DAY_NAMES_BY_OFFSET = {[-1]: 'yesterday', 0: 'today', 1: 'tomorrow'};

/** Returns a function from `{date, time}` to text such as "Tomorrow, 9:30 AM". */
export function useFormatDue() {
  const today = useToday();
  const {formatDate, formatTime} = useFormatters();

  function formatDay(date) {
    const offset = countDaysBetween(today, date);
    if (offset in DAY_NAMES_BY_OFFSET) {
      return translate(`reminders.days.${DAY_NAMES_BY_OFFSET[offset]}`);
    }
    if (offset > 0 && offset < 7) {
      return formatDate(date, 'weekday');
    }
    return formatDate(
      date,
      getDateStyle({date, today, style: 'shortMonthDay'}),
    );
  }

  return ({date, time}) =>
    translate('reminders.dayAndTime', {
      day: formatDay(date),
      time: formatTime(time),
    });
}
