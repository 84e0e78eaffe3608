import {useWindowDimensions} from 'react-native';

import {useTimeZone, useToday} from '../../data/localTime';
import {useUserField} from '../../data/users';
import {getLocalDate, getLocalTime} from '../../logic/calendar/timeZones';
import {translate} from '../../logic/localization/translate';
import {getDayPeriod, getFirstName} from '../../logic/today/greeting';
import {useClockValue} from '../../services/useClockValue';

/** At a font scale of 1. A longer name would not fit one line of the title. */
const MAX_NAME_LENGTH = 11;

/** Returns a welcome on the day of onboarding, and later the greeting for the time of day. */
export function useGreeting() {
  const today = useToday();
  const timeZone = useTimeZone();
  const {fontScale} = useWindowDimensions();
  const name = getFirstName(useUserField('displayName'));
  const onboardedAt = useUserField('onboardedAt');
  const dayPeriod = useClockValue((now) =>
    getDayPeriod(getLocalTime(now, timeZone)),
  );
  const isFirstDay = getLocalDate(onboardedAt, timeZone) === today;
  const greeting = translate(
    `today.greetings.${isFirstDay ? 'welcome' : dayPeriod}`,
  );

  return name.length * fontScale <= MAX_NAME_LENGTH
    ? translate('today.greetingWithName', {greeting, name})
    : greeting;
}
