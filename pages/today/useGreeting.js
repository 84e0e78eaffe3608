import {useTimeZone, useToday} from '../../data/localTime';
import {useUserField} from '../../data/users';
import {getLocalDate, getLocalTime} from '../../logic/calendar/timeZones';
import {translate} from '../../logic/localization/translate';
import {getDayPeriod, getFirstName} from '../../logic/today/greeting';
import {useClockValue} from '../../services/useClockValue';

/** Returns a welcome on the day of onboarding, and later the greeting for the time of day. */
export function useGreeting() {
  const today = useToday();
  const timeZone = useTimeZone();
  const displayName = useUserField('displayName');
  const onboardedAt = useUserField('onboardedAt');
  const dayPeriod = useClockValue((now) =>
    getDayPeriod(getLocalTime(now, timeZone)),
  );
  const isFirstDay = getLocalDate(onboardedAt, timeZone) === today;

  return translate(`today.greetings.${isFirstDay ? 'welcome' : dayPeriod}`, {
    name: getFirstName(displayName),
  });
}
