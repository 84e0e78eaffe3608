import {getYear} from '../calendar/dates';

const DATE_STYLES = {
  full: {weekday: 'long', month: 'long', day: 'numeric'},
  long: {year: 'numeric', month: 'long', day: 'numeric'},
  monthDay: {month: 'long', day: 'numeric'},
  shortMonthDay: {month: 'short', day: 'numeric'},
  month: {month: 'long'},
  monthYear: {year: 'numeric', month: 'long'},
  shortMonthYear: {year: 'numeric', month: 'short'},
  weekday: {weekday: 'long'},
};

/** January 4, 1970 was a Sunday. */
const FIRST_SUNDAY_OF_1970 = 4;

/**
 * Returns formatters for calendar dates and wall-clock times. Their input has
 * no time zone, so they format in UTC, the one zone that every engine accepts.
 */
export function createFormatters({languageTag, uses24HourClock}) {
  const formats = new Map();

  function formatInstant(instant, options) {
    const cacheKey = JSON.stringify(options);
    if (!formats.has(cacheKey)) {
      formats.set(
        cacheKey,
        new Intl.DateTimeFormat(languageTag, {...options, timeZone: 'UTC'}),
      );
    }
    return formats.get(cacheKey).format(instant);
  }

  return {
    formatDate: (date, style = 'long') =>
      formatInstant(Date.parse(date), DATE_STYLES[style]),
    formatTime: (time) =>
      formatInstant(Date.parse(`1970-01-01T${time}:00Z`), {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
    formatWeekday: (weekday, width = 'long') =>
      formatInstant(Date.UTC(1970, 0, FIRST_SUNDAY_OF_1970 + weekday), {
        weekday: width,
      }),
  };
}

/** Returns `style`, which omits the year, for a `date` in the year of `today`, and otherwise `long`. */
export function getDateStyle({date, today, style}) {
  return getYear(date) === getYear(today) ? style : 'long';
}
