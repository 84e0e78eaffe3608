import {getWeekStartByLocale} from 'weekstart';

function getFormatOptions() {
  return new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
}

export const locale = {
  getTimeZone: () => getFormatOptions().timeZone,
  getLanguageTag: () => navigator.language,
  getUses24HourClock: () => !getFormatOptions().hour12,

  /** Returns the first weekday of the browser's locale; 0 is Sunday. */
  getFirstWeekday: () => getWeekStartByLocale(navigator.language),
};
