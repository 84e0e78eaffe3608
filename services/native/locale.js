import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';

export const locale = {
  getTimeZone,
  getLanguageTag: () => getLocales()[0].languageTag,
  getUses24HourClock: uses24HourClock,

  /** Returns the first weekday of the device's region; 0 is Sunday. */
  getFirstWeekday: () => getWeekStartByRegion(getCountry()),
};
